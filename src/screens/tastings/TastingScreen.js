import { useAppSelector } from '../../redux/hooks';
import { selectTasting } from '../../redux/tastings/selectors';
import { Missing } from '../shared/Missing';
import { TastingDetail } from './TastingDetail';

/** @param {import('../../navigation/routes').ScreenProps<'Tasting'>} props */
export function TastingScreen({ navigation, route }) {
  const tasting = useAppSelector((state) => selectTasting(state, route.params.id));
  return tasting ? (
    <TastingDetail tasting={tasting} onBack={navigation.goBack} />
  ) : (
    <Missing what="tasting" onBack={navigation.goBack} />
  );
}
