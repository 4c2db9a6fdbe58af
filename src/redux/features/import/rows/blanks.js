import { NEVER_STAMPED } from '../../../common/dates.js';
import { bottles } from '../../../records/kinds/bottles.js';
import { tastings } from '../../../records/kinds/tastings.js';

// Copying one record and filling it in is many times faster than creating each from its parts.

const BOTTLE = bottles.create({ id: '' }, NEVER_STAMPED);
const TASTING = tastings.create({ id: '' }, NEVER_STAMPED);

export const blankBottle = () => ({ ...BOTTLE });
export const blankTasting = () => ({ ...TASTING });
