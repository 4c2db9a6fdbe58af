import { Button } from '../../components/Button';
import { UtensilsIcon } from '../../components/icons';
import { useAppNavigation } from '../shared/useAppNavigation';

/** @param {{bottle: {id: string}}} props */
export function AddPairingButton({ bottle }) {
  const navigation = useAppNavigation();
  return (
    <Button
      label="Add pairing"
      variant="secondary"
      icon={UtensilsIcon}
      onPress={() => navigation.navigate('PairingForm', { bottleId: bottle.id })}
    />
  );
}
