import { Stack } from '../../components/layout';
import { LinkCard } from '../../components/LinkCard';
import { Text } from '../../components/Text';
import { selectThemeReach } from '../../redux/flights/selectors';
import { useAppSelector } from '../../redux/hooks';
import { FEWEST_POURS, USUAL_POURS } from '../../redux/planner/pour';
import { OWN_LINEUP, THEMES } from '../../redux/planner/themes';
import { Tiles } from './Tiles';
import { Verdict } from './Verdict';

/** @param {{onPick: (theme: import('../../redux/planner/themes').ThemeId | null) => void}} props */
export function ThemeCards({ onPick }) {
  const cards = useAppSelector(selectThemeReach).map(({ theme, pours }) => (
    <LinkCard key={theme} onPress={() => onPick(theme)}>
      <Text variant="heading">{THEMES[theme].title}</Text>
      <Text variant="small" tone="muted">
        {THEMES[theme].teaches}
      </Text>
      {pours >= USUAL_POURS ? (
        <Verdict result="pass" label={`Your cellar fills up to ${pours} pours`} />
      ) : pours >= FEWEST_POURS ? (
        <Verdict result="warn" label={`Your cellar fills only ${pours} pours`} />
      ) : (
        <Verdict result="fail" label="Your cellar can’t fill it yet" />
      )}
    </LinkCard>
  ));
  return (
    <Stack gap="sm">
      <LinkCard onPress={() => onPick(null)}>
        <Text variant="heading">{OWN_LINEUP}</Text>
        <Text variant="small" tone="muted">
          Any bottles you like, guests’ too.
        </Text>
      </LinkCard>
      <Tiles>{cards}</Tiles>
    </Stack>
  );
}
