/**
 * One line of the facts that are there.
 * @param {...(string | false | null | undefined)} facts
 */
export const joinFacts = (...facts) => facts.filter(Boolean).join(' · ');
