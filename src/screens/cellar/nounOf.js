/**
 * What the screens call a record: one that was only tried is no bottle of the user's.
 * @param {{owned: boolean}} bottle
 */
export const nounOf = ({ owned }) => (owned ? 'bottle' : 'dram');
