import { BottleDrawing, GlassDrawing } from '../../../components/charts/BottleDrawing';
import { selectShades } from '../../../redux/features/cellar/labels';
import { useAppSelector } from '../../../redux/hooks';
import { COLORS } from '../../../redux/whisky/terms/descriptors';

/** @import { BottleShape } from '../../../components/charts/BottleDrawing' */
/** @import { Bottle } from '../../../redux/records/kinds/bottles' */

/** @type {Record<Bottle['spiritType'], {shape: BottleShape, untasted?: string}>} */
const LOOKS = {
  whisky: { shape: 'tall' },
  rum: { shape: 'round' },
  brandy: { shape: 'round' },
  agave: { shape: 'square', untasted: COLORS['White wine'] },
  gin: { shape: 'square', untasted: COLORS.Clear },
  other: { shape: 'square' },
};

/**
 * A bottle drawn at its level, in the color of its latest note. A tried dram is a glass.
 * @param {{bottle: Bottle, height: number}} props
 */
export function BottlePicture({ bottle, height }) {
  const { shape, untasted } = LOOKS[bottle.spiritType];
  const shade = useAppSelector((state) => selectShades(state).get(bottle.id)) ?? untasted;
  return bottle.owned ? (
    <BottleDrawing
      shape={bottle.sample ? 'sample' : shape}
      percent={bottle.levelPct}
      sealed={bottle.status === 'sealed'}
      shade={shade}
      height={height}
    />
  ) : (
    <GlassDrawing shade={shade} height={height} />
  );
}
