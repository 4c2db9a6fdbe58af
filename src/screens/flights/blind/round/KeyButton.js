import { Button } from '../../../../components/Button';
import { EyeIcon, HandIcon } from '../../../../components/icons';
import { useAppNavigation } from '../../../shared/useAppNavigation';

/**
 * Leads whoever pours to the key.
 * @param {import('./RoundFrame').StageProps & {variant?: 'secondary'}} props
 */
export function KeyButton({ flight: { id, round }, variant }) {
  const navigation = useAppNavigation();
  const forHost = round.way === 'host';
  return (
    <Button
      label={forHost ? 'Open the key' : 'Hand over to the helper'}
      icon={forHost ? EyeIcon : HandIcon}
      variant={variant}
      grow={!variant}
      onPress={() => navigation.navigate('BlindKey', { id })}
    />
  );
}
