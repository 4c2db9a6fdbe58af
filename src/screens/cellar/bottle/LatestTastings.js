import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Heading, Stack } from '../../../components/layout';
import { plural } from '../../../redux/common/text';
import { useTastingRows } from '../../shared/tastings/TastingRow';
import { useAppNavigation } from '../../shared/useAppNavigation';

/** @import { Bottle } from '../../../redux/records/kinds/bottles' */
/** @import { Tasting } from '../../../redux/records/kinds/tastings' */

/** The rest are a tap away, so that years of notes don't bury what stands below them. */
const MOST_SHOWN = 5;

/** @param {{heading: string, listTitle: string, tastings: Tasting[]}} props */
function Section({ heading, listTitle, tastings }) {
  const navigation = useAppNavigation();
  const render = useTastingRows(navigation, false);
  const showAll = () =>
    navigation.push('TastingList', {
      title: listTitle,
      bottleIds: [...new Set(tastings.map(({ bottleId }) => String(bottleId)))],
    });
  return (
    <Stack gap="sm">
      <Heading>{heading}</Heading>
      {tastings.slice(0, MOST_SHOWN).map((tasting) => (
        <View key={tasting.id}>{render(tasting)}</View>
      ))}
      {tastings.length > MOST_SHOWN && (
        <Button
          label={`Show all ${tastings.length}`}
          about={heading}
          variant="quiet"
          onPress={showAll}
        />
      )}
    </Stack>
  );
}

/** @param {{bottle: Bottle, own: Tasting[], ofTwins: Tasting[]}} props */
export function LatestTastings({ bottle, own, ofTwins }) {
  return (
    <>
      {own.length > 0 && (
        <Section heading={plural(own.length, 'tasting')} listTitle={bottle.name} tastings={own} />
      )}
      {ofTwins.length > 0 && (
        <Section
          heading={`${plural(ofTwins.length, 'tasting')} from other bottles of it`}
          listTitle={bottle.name}
          tastings={ofTwins}
        />
      )}
    </>
  );
}
