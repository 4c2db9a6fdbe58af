import { Facts } from '../../../components/Facts';
import { Card } from '../../../components/layout';
import { ageInWords } from '../../../redux/bottles/age';
import { PEAT_NAMES } from '../../../redux/bottles/kind';
import { formatDay } from '../../../redux/common/dates';
import { capitalize } from '../../../redux/common/text';
import { formatVolume } from '../../../redux/common/volume';
import { useAppSelector } from '../../../redux/hooks';
import { formatPrice } from '../../../redux/input/prices';
import { selectUnit } from '../../../redux/settings/slice';
import { CaskLinks } from '../../reference/CaskLinks';

/** @param {{bottle: import('../../../redux/bottles/kind').Bottle}} props */
export function BottleFacts({ bottle }) {
  const unit = useAppSelector(selectUnit);
  const { owned, abv, spiritType, peatLevel, price, boughtOn } = bottle;
  // For a tried dram, no age and whisky are only where its record started.
  const facts = {
    ABV: abv !== null && `${abv}%`,
    Age: ageInWords(bottle),
    Spirit: (owned || spiritType !== 'whisky') && capitalize(spiritType),
    Volume: owned && formatVolume(bottle.volumeMl, unit),
    Region: bottle.region,
    Peat: peatLevel !== null && `${peatLevel}, ${PEAT_NAMES[peatLevel]}`,
    Bottler: bottle.bottler,
    Vintage: bottle.vintage,
    Price: price !== null && formatPrice(price, bottle.currency),
    Bought: boughtOn && formatDay(boughtOn),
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
