import { useNavigation } from '@react-navigation/native';
import { Chip } from '../../components/forms/Chip';
import { BookOpenIcon } from '../../components/icons';
import { Row } from '../../components/layout';
import { useColors } from '../../components/theme';
import { PAGES } from '../../redux/reference/pages';

/** @import { Navigation } from '../../navigation/routes' */

/**
 * A chip that opens each of these pages of the reference.
 * @param {{ids: readonly string[]}} props
 */
export function PageLinks({ ids }) {
  /** @type {Navigation} */
  const navigation = useNavigation();
  const { accent } = useColors();
  return (
    <Row wrap>
      {ids.map((id) => (
        <Chip
          key={id}
          instant={false}
          label={PAGES[id].title}
          before={<BookOpenIcon size={18} color={accent} />}
          onPress={() => navigation.push('ReferencePage', { id })}
        />
      ))}
    </Row>
  );
}
