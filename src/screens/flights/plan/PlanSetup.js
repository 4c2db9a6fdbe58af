import { Button } from '../../../components/Button';
import { Chip, Choice } from '../../../components/forms/Chip';
import { Select } from '../../../components/forms/Select';
import { ShuffleIcon } from '../../../components/icons';
import { Row, Stack } from '../../../components/layout';
import { Text } from '../../../components/Text';
import { THEMES, titleOf } from '../../../redux/features/planner/themes';
import { THEME_IDS } from '../../../redux/whisky/flights';
import { Evening } from '../parts/Evening';

/** A Select takes null for a filter that is off, so the lack of a theme needs a value. */
const THEME_OPTIONS = [...THEME_IDS, null].map((id) => ({
  value: id ?? 'none',
  title: titleOf(id),
}));
const SIZES = [2, 3, 4, 5, 6];

/**
 * What the planner is asked for.
 * @param {{planning: import('./usePlan').Planning, themed: boolean}} props Only a planned flight
 *   is `themed`: it can be given a theme.
 */
export function PlanSetup({ planning, themed }) {
  const { id, plan, setTheme, setSize, setOpenOnly, setEvening, another } = planning;
  const { theme, size, openOnly, pours } = plan;
  return (
    <Stack gap="sm">
      {themed && (
        <Row wrap>
          <Select
            label="Theme"
            options={THEME_OPTIONS}
            value={theme ?? 'none'}
            onChange={(next) => setTheme(THEME_IDS.find((id) => id === next) ?? null)}
          />
          {theme && (
            <Chip
              role="checkbox"
              label="Open bottles only"
              selected={openOnly}
              onPress={() => setOpenOnly(!openOnly)}
            />
          )}
        </Row>
      )}
      {theme && (
        <Choice
          label="Pours"
          options={SIZES}
          value={size}
          onChange={(next) => next !== size && setSize(next)}
        />
      )}
      <Evening flightId={id} value={plan} onChange={setEvening} />
      {theme && (
        <Row wrap spread gap="xs">
          <Text variant="small" tone="muted" style={{ flexBasis: '45%', flexGrow: 1 }}>
            {THEMES[theme].teaches}
          </Text>
          {pours.length > 0 && (
            <Button label="Another lineup" variant="quiet" icon={ShuffleIcon} onPress={another} />
          )}
        </Row>
      )}
    </Stack>
  );
}
