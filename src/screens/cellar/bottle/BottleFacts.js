import { Facts } from '../../../components/Facts';
import { Card } from '../../../components/layout';
import { formatDay } from '../../../redux/common/dates';
import { formatPrice } from '../../../redux/common/input/prices';
import { capitalize } from '../../../redux/common/text';
import { formatVolume } from '../../../redux/common/volume';
import { costPerDram } from '../../../redux/features/cellar/cost';
import { useAppSelector } from '../../../redux/hooks';
import { selectSettings } from '../../../redux/records/journal/settings';
import { ageInWords, PEAT_NAMES } from '../../../redux/whisky/label';
import { canBePeated } from '../../../redux/whisky/spirits';
import { CaskLinks } from '../../reference/PageLinks';
import { useStrength } from '../../shared/useStrength';

/** @param {{bottle: import('../../../redux/records/kinds/bottles').Bottle}} props */
export function BottleFacts({ bottle }) {
  const { volumeUnit, strengthUnit, pourMl } = useAppSelector(selectSettings);
  const strength = useStrength();
  const { owned, abv, spiritType, peatLevel, price, currency, boughtOn, volumeMl } = bottle;
  const isProof = strengthUnit === 'proof';
  const cost = costPerDram(bottle, pourMl);
  const dram = formatVolume(Math.min(pourMl, volumeMl), volumeUnit);
  // For a tried dram, no age and whisky are only where its record started.
  const facts = {
    [isProof ? 'Strength' : 'ABV']:
      abv === null ? owned && 'Not known' : isProof ? strength(abv) : `${abv}%`,
    Age: ageInWords(bottle),
    Spirit: (owned || spiritType !== 'whisky') && capitalize(spiritType),
    Style: bottle.style,
    Region: bottle.region,
    Peat:
      peatLevel !== null &&
      (peatLevel > 0 || canBePeated(spiritType)) &&
      `${peatLevel}, ${PEAT_NAMES[peatLevel]}`,
    Bottler: bottle.bottler,
    Vintage: bottle.vintage,
    'Batch or barrel': bottle.batch,
    Volume: owned && formatVolume(volumeMl, volumeUnit),
    Price: price !== null && formatPrice(price, currency),
    'Cost per dram': cost ? `${formatPrice(cost, currency)} for ${dram}` : null,
    Bought: boughtOn && formatDay(boughtOn),
    From: bottle.cameFrom,
    Location: bottle.location,
    Cask: bottle.caskType,
  };
  if (!Object.values(facts).some(Boolean)) return null;
  return (
    <Card>
      <Facts facts={facts} />
      <CaskLinks caskType={bottle.caskType} />
    </Card>
  );
}
