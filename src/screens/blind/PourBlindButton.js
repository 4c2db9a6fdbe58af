import { Button } from '../../components/Button';
import { ShuffleIcon } from '../../components/icons';
import { useAppNavigation } from '../shared/useAppNavigation';

/** @param {{planId: string}} props */
export function PourBlindButton({ planId }) {
  const navigation = useAppNavigation();
  return (
    <Button
      label="Pour it blind"
      kind="secondary"
      icon={ShuffleIcon}
      onPress={() => navigation.navigate('BlindSetUp', { planId })}
    />
  );
}
