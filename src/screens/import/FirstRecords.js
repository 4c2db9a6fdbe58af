import { View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Card, Row, Stack } from '../../components/layout';
import { Text } from '../../components/Text';
import { formatDay } from '../../redux/common/dates';
import { formatPrice } from '../../redux/common/input/prices';
import { capitalize, joinFacts, shortened } from '../../redux/common/text';
import { formatVolume } from '../../redux/common/volume';
import { useAppSelector } from '../../redux/hooks';
import { selectSettings } from '../../redux/records/journal/settings';
import { shownLevel } from '../../redux/records/kinds/bottleLevel';
import { PEAT_NAMES } from '../../redux/whisky/label';
import { useStrength } from '../shared/useStrength';
import { counted } from './words';

/** @import { VolumeUnit } from '../../redux/common/volume' */
/** @import { FilePlan } from '../../redux/features/import/planFile' */
/** @import { Bottle } from '../../redux/records/kinds/bottles' */
/** @import { Tasting } from '../../redux/records/kinds/tastings' */

const SHOWN = 3;

/** @param {string[]} texts */
const inBrief = (...texts) => shortened(joinFacts(...texts).replace(/\n+/g, ' · '), 160);

/** @type {(bottle: Bottle, unit: VolumeUnit, strength: string | null) => string[]} */
const bottleLines = (bottle, unit, strength) => [
  joinFacts(
    strength ?? (bottle.owned && 'Strength unknown'),
    bottle.spiritType !== 'whisky' && capitalize(bottle.spiritType),
    bottle.style,
    bottle.batch && `batch or barrel ${bottle.batch}`,
    bottle.ageYears !== null && `${bottle.ageYears} years`,
    bottle.vintage && `vintage ${bottle.vintage}`,
    bottle.distillery,
    bottle.bottler,
    bottle.region,
    bottle.caskType,
    bottle.peatLevel !== null && PEAT_NAMES[bottle.peatLevel],
  ),
  bottle.owned
    ? joinFacts(
        capitalize(bottle.status),
        bottle.sample && 'sample',
        bottle.cameFrom && `from ${bottle.cameFrom}`,
        bottle.status === 'open' && `${shownLevel(bottle.levelPct)}% left`,
        formatVolume(bottle.volumeMl, unit),
        bottle.openedAt && `opened ${formatDay(bottle.openedAt)}`,
        bottle.price !== null && formatPrice(bottle.price, bottle.currency),
        bottle.boughtOn && `bought ${formatDay(bottle.boughtOn)}`,
        bottle.location,
      )
    : 'Not owned',
  inBrief(bottle.notes),
];

/** @param {Tasting} tasting */
const tastingLines = ({ date, place, color, nose, palate, finish, comment }) => [
  joinFacts(formatDay(date), place),
  inBrief(color, nose, palate, finish, comment),
];

/** @param {{name: string, lines: string[]}} props */
function Record({ name, lines }) {
  return (
    <View accessible>
      <Text variant="strong">{name}</Text>
      {lines.filter(Boolean).map((line, at) => (
        <Text key={at} variant="small" tone="muted">
          {line}
        </Text>
      ))}
    </View>
  );
}

/**
 * The first bottles, tastings and evenings, as they will be stored.
 * @param {{file: FilePlan}} props
 */
export function FirstRecords({ file }) {
  const { volumeUnit } = useAppSelector(selectSettings);
  const strengthOf = useStrength();
  const bottles = file.bottles.slice(0, SHOWN);
  const noun = bottles.some(({ owned }) => owned) ? 'bottles' : 'drams';
  /** @type {(count: number, things: string) => string} */
  const titleOf = (count, things) => (count > SHOWN ? `The first ${things}` : capitalize(things));
  return (
    <>
      {bottles.length > 0 && (
        <Card title={titleOf(file.bottles.length, noun)}>
          {bottles.map((bottle) => (
            <Record
              key={bottle.id}
              name={bottle.name}
              lines={bottleLines(bottle, volumeUnit, strengthOf(bottle.abv))}
            />
          ))}
        </Card>
      )}
      {file.tastings.length > 0 && (
        <Card title={titleOf(file.tastings.length, 'tastings')}>
          {file.tastings.slice(0, SHOWN).map((tasting) => (
            <Row key={tasting.id} top gap="md">
              <Stack grow>
                <Record name={tasting.bottleNameSnapshot} lines={tastingLines(tasting)} />
              </Stack>
              <Badge small name="Rating" value={tasting.rating} />
            </Row>
          ))}
        </Card>
      )}
      {file.flights.length > 0 && (
        <Card title={titleOf(file.flights.length, 'evenings')}>
          {file.flights.slice(0, SHOWN).map(({ id, name, bottleIds, guestIds }) => (
            <Record
              key={id}
              name={name}
              lines={[
                joinFacts(counted(bottleIds.length, 'dram'), counted(guestIds.length, 'guest')),
              ]}
            />
          ))}
        </Card>
      )}
    </>
  );
}
