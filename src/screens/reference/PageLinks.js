import { useNavigation } from '@react-navigation/native';
import { Chip } from '../../components/forms/Chip';
import { BookOpenIcon } from '../../components/icons';
import { Row } from '../../components/layout';
import { useColors } from '../../components/theme';
import { readCask } from '../../redux/whisky/casks';
import { PAGES } from '../../redux/whisky/reference/pages';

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
          label={PAGES[id].title}
          before={<BookOpenIcon size={18} color={accent} />}
          onPress={() => navigation.push('ReferencePage', { id })}
        />
      ))}
    </Row>
  );
}

/**
 * Leads to the page of each family that a cask's text names.
 * @param {{caskType: string | null}} props
 */
export function CaskLinks({ caskType }) {
  const { families } = readCask(caskType);
  return families.length > 0 ? <PageLinks ids={families} /> : null;
}
