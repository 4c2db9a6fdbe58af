import { readCask } from '../../redux/bottles/casks';
import { PageLinks } from './PageLinks';

/**
 * Leads to the page of each family that a cask's text names.
 * @param {{caskType: string | null}} props
 */
export function CaskLinks({ caskType }) {
  const { families } = readCask(caskType);
  return families.length > 0 ? <PageLinks ids={families} /> : null;
}
