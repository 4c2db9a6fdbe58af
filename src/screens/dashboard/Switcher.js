import { Chip } from '../../components/forms/Chip';
import { Row } from '../../components/layout';

/**
 * Chooses what a card shows. With one option there is nothing to choose.
 * @template {string} T
 * @param {{label: string, options: {value: T, title: string}[], value: T, onChange: (value: T) => void}} props
 */
export function Switcher({ label, options, value, onChange }) {
  if (options.length < 2) return null;
  return (
    <Row wrap role="tablist" aria-label={label}>
      {options.map((option) => (
        <Chip
          key={option.value}
          role="tab"
          label={option.title}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
}
