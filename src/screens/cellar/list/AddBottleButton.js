import { Button } from '../../../components/Button';
import { PlusIcon } from '../../../components/icons';
import { useAppNavigation } from '../../shared/useAppNavigation';

export function AddBottleButton() {
  const navigation = useAppNavigation();
  return (
    <Button label="Add bottle" icon={PlusIcon} onPress={() => navigation.navigate('BottleForm')} />
  );
}
