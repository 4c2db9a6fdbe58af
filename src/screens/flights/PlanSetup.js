import { Chip, Choice } from '../../components/forms/Chip';
import { Select } from '../../components/forms/Select';
import { Row, Stack } from '../../components/layout';
import { Text } from '../../components/Text';
import { THEME_IDS, THEMES, titleOf } from '../../redux/planner/themes';
import { Evening } from './Evening';

/** A Select takes null for a filter that is off. */
const NO_THEME = 'none';

const THEME_OPTIONS = [
  ...THEME_IDS.map((value) => ({ value, title: titleOf(value) })),
  { value: NO_THEME, title: titleOf(null) },
];
const SIZES = [2, 3, 4, 5, 6];

/**
 * What the planner is asked for.
 * @param {{planning: import('./usePlan').Planning, themed: boolean}} props Only a planned flight
 *   is `themed`: it can be given a theme.
 */
export function PlanSetup({ planning, themed }) {
  const { plan, setTheme, setSize, setOpenOnly, setEvening } = planning;
  const { theme, size, openOnly } = plan;
  return (
    <Stack>
      {themed && (
        <Stack gap="xs">
          <Row wrap>
            <Select
              label="Theme"
              options={THEME_OPTIONS}
              value={theme ?? NO_THEME}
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
          {theme && (
            <Text variant="small" tone="muted">
              {THEMES[theme].teaches}
            </Text>
          )}
        </Stack>
      )}
      {theme && (
        <Choice
          label="Pours"
          options={SIZES}
          value={size}
          onChange={(next) => next !== size && setSize(next)}
        />
      )}
      <Evening value={plan} onChange={setEvening} />
    </Stack>
  );
}
