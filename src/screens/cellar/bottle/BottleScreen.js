import { selectBottle } from '../../../redux/bottles/selectors';
import { useAppSelector } from '../../../redux/hooks';
import { Missing } from '../../shared/Missing';
import { BottleDetail } from './BottleDetail';

/** @param {import('../../../navigation/routes').ScreenProps<'Bottle'>} props */
export function BottleScreen({ navigation, route }) {
  const bottle = useAppSelector((state) => selectBottle(state, route.params.id));
  return bottle ? (
    <BottleDetail bottle={bottle} onBack={navigation.goBack} />
  ) : (
    <Missing what="bottle" onBack={navigation.goBack} />
  );
}
