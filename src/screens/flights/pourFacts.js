import { shownLevel } from '../../redux/bottles/level';
import { isGuest } from '../../redux/planner/pour';

/** @import { Pour } from '../../redux/planner/pour' */

/** @param {Pick<Pour, 'owned' | 'deleted' | 'status' | 'levelPct' | 'keepSealed'>} pour */
export function stockOf(pour) {
  if (pour.deleted) return 'deleted bottle';
  if (isGuest(pour)) return 'guest’s bottle';
  if (pour.status === 'open') return `${shownLevel(pour.levelPct)}% left`;
  return pour.keepSealed && pour.status === 'sealed' ? 'kept sealed' : pour.status;
}

/** @param {{abv: number | null}} pour */
export const abvOf = ({ abv }) => abv !== null && `${abv}% ABV`;
