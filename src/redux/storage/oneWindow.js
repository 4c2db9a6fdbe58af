// One browser window at a time holds the journal, since each works on its own copy in memory.

const NAME = 'journal';

/** Without Web Locks, how long a window waits to hear that another holds the journal. */
const ANSWER_MS = 150;

/**
 * @typedef {object} WindowEvents
 * @property {(reason: string) => void} onElsewhere Another window holds it, or won't let go.
 * @property {() => void} onHeld
 * @property {() => Promise<string | null>} reasonToStay Saves, and says what would still be lost.
 */

/**
 * Takes the journal for this window, now or once the window that has it lets go.
 * @param {WindowEvents} events
 * @returns {() => void} Asks that window to let go.
 */
export function claimJournal({ onElsewhere, onHeld, reasonToStay }) {
  const channel = new BroadcastChannel(NAME);
  const line = navigator.locks ? lockLine : askingLine(channel);
  let holding = false;
  let leaveLine = () => {};

  function joinLine() {
    leaveLine = line(
      () => {
        holding = true;
        onHeld();
      },
      () => onElsewhere(''),
    );
  }

  channel.addEventListener('message', async ({ data }) => {
    if (data.type === 'refused' && !holding) onElsewhere(data.reason);
    if (data.type === 'who' && holding) channel.postMessage({ type: 'held' });
    if (data.type !== 'let go') return;
    if (holding) {
      const reason = await reasonToStay();
      // Starting again drops the lock along with everything that this window had in memory.
      if (reason === null) location.reload();
      else channel.postMessage({ type: 'refused', reason });
    } else {
      // The window that asked goes first.
      leaveLine();
      joinLine();
    }
  });
  joinLine();

  return function takeOver() {
    channel.postMessage({ type: 'let go' });
    if (navigator.locks) return;
    leaveLine();
    setTimeout(joinLine, ANSWER_MS);
  };
}

/**
 * A way to wait for the journal. It returns a function that gives up the wait.
 * @typedef {(onTurn: () => void, onWait: () => void) => () => void} Line
 */

/** @type {Line} */
function lockLine(onTurn, onWait) {
  const waiting = new AbortController();
  const hold = () => new Promise(onTurn);
  navigator.locks
    .request(NAME, { ifAvailable: true }, (lock) => {
      if (lock) return hold();
      onWait();
      return navigator.locks.request(NAME, { signal: waiting.signal }, hold);
    })
    .catch(() => {});
  return () => waiting.abort();
}

/**
 * A page on plain http has no Web Locks, so it asks the other windows.
 * @type {(channel: BroadcastChannel) => Line}
 */
const askingLine = (channel) => (onTurn, onWait) => {
  const timer = setTimeout(onTurn, ANSWER_MS);
  const hear = (/** @type {MessageEvent} */ { data }) => {
    if (data.type !== 'held') return;
    stop();
    onWait();
  };
  const stop = () => {
    clearTimeout(timer);
    channel.removeEventListener('message', hear);
  };
  channel.addEventListener('message', hear);
  channel.postMessage({ type: 'who' });
  return stop;
};
