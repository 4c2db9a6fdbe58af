// Handing a file over can need a word from the user. One dialog, above every screen, asks for it.

/**
 * @typedef {object} Question
 * @property {string} title
 * @property {string} message
 * @property {{label: string, run: () => Promise<boolean>}[]} answers
 * @property {string} [cancelLabel]
 */

/** @typedef {Question & {settle: (outcome: boolean | Promise<boolean>) => void}} OpenQuestion */

/** @type {OpenQuestion | null} */
let open = null;
/** @type {Set<() => void>} */
const listeners = new Set();

export const openQuestion = () => open;

/** @param {() => void} listener */
export function onQuestion(listener) {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

/** @param {OpenQuestion | null} question */
function show(question) {
  open = question;
  listeners.forEach((listener) => listener());
}

/**
 * @param {Question} question
 * @returns {Promise<boolean>} What the chosen answer gives, or false if there was none.
 */
export const ask = (question) =>
  new Promise((resolve) => {
    open?.settle(false);
    const asked = {
      ...question,
      settle(/** @type {boolean | Promise<boolean>} */ outcome) {
        if (open === asked) show(null);
        resolve(outcome);
      },
    };
    show(asked);
  });
