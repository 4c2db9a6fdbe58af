// One browser window at a time holds the journal, since each works on its own copy in memory.
import { browserName } from './browserName.js';

const lockName = () => browserName('journal');

/** Without Web Locks, how long a window waits to hear that another holds the journal. */
const ANSWER_MS = 200;

/**
 * @typedef {object} WindowEvents
 * @property {(reason: string) => void} onElsewhere Another window holds it, or won't let go.
 * @property {() => void} onHeld
 * @property {() => Promise<string | null>} reasonToStay Saves, and says what would still be lost.
 */

/**
 * A way to wait for the journal. It returns what to do when this window asks for it.
 * @typedef {(channel: BroadcastChannel, onTurn: () => void, onWait: () => void) => () => void} Wait
 */

/**
 * Takes the journal for this window, now or once the window that has it lets go.
 * @param {WindowEvents} events
 * @returns {() => void} Asks that window to let go.
 */
export function claimJournal({ onElsewhere, onHeld, reasonToStay }) {
  const channel = new BroadcastChannel(lockName());
  let holding = false;

  channel.addEventListener('message', async ({ data: { type, reason } }) => {
    if (type === 'refused' && !holding) onElsewhere(reason);
    if (!holding) return;
    if (type === 'who' || type === 'let go') channel.postMessage({ type: 'held' });
    if (type !== 'let go') return;
    const staying = await reasonToStay();
    if (staying !== null) return channel.postMessage({ type: 'refused', reason: staying });
    // Starting again drops the lock, along with everything that this window had in memory.
    channel.postMessage({ type: 'released' });
    location.reload();
  });

  const onAsked = (navigator.locks ? waitForLock : waitForWord)(
    channel,
    () => {
      if (!holding) onHeld();
      holding = true;
    },
    () => !holding && onElsewhere(''),
  );
  return () => {
    onAsked();
    channel.postMessage({ type: 'let go' });
  };
}

/** @type {Wait} */
function waitForLock(channel, onTurn, onWait) {
  const hold = () => new Promise(onTurn);
  let waiting = new AbortController();
  const queueUp = () =>
    navigator.locks.request(lockName(), { signal: waiting.signal }, hold).catch(() => {});

  navigator.locks.request(lockName(), { ifAvailable: true }, (lock) => {
    if (lock) return hold();
    onWait();
    queueUp();
    // To the back of the queue, so that the window that asked goes first.
    channel.addEventListener('message', ({ data }) => {
      if (data.type !== 'let go') return;
      waiting.abort();
      waiting = new AbortController();
      queueUp();
    });
  });
  return () => {};
}

/**
 * A page on plain http has no Web Locks, so it goes by what the other windows say.
 * @type {Wait}
 */
function waitForWord(channel, onTurn, onWait) {
  let isUnanswered = false;
  let silence = setTimeout(() => {
    isUnanswered = true;
    onTurn();
  }, ANSWER_MS);
  let asked = false;
  channel.addEventListener('message', ({ data: { type } }) => {
    // The other window was only slow to answer, so this one starts again and waits.
    if (type === 'held' && isUnanswered) location.reload();
    else if (type === 'held') {
      clearTimeout(silence);
      onWait();
    }
    if (type === 'released' && asked) onTurn();
    if (type === 'refused' || type === 'let go') asked = false;
  });
  channel.postMessage({ type: 'who' });
  return () => {
    asked = true;
    silence = setTimeout(onTurn, ANSWER_MS);
  };
}
