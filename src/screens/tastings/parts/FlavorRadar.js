import { Radar } from '../../../components/charts/Radar';
import { WHEEL_AXES, WHEEL_MAX } from '../../../redux/records/kinds/tastings';

/** @param {{wheel: number[], showValues?: boolean, onChange?: (axis: number, value: number) => void}} props */
export function FlavorRadar({ wheel, ...rest }) {
  return <Radar name="Flavor wheel" axes={WHEEL_AXES} values={wheel} max={WHEEL_MAX} {...rest} />;
}
