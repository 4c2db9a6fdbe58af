import { Button } from '../../../components/Button';
import { ColumnsIcon } from '../../../components/icons';
import { useAppNavigation } from '../../shared/useAppNavigation';

/** @param {{id: string, variant?: 'primary' | 'secondary', grow?: boolean}} props */
export function CompareButton({ id, variant = 'secondary', grow }) {
  const navigation = useAppNavigation();
  return (
    <Button
      label="Compare side by side"
      variant={variant}
      grow={grow}
      icon={ColumnsIcon}
      onPress={() => navigation.navigate('Compare', { id }, { pop: true })}
    />
  );
}
