const channel = new BroadcastChannel('journal');

/** @type {import('./otherWindows.js').OtherWindows} */
export const otherWindows = {
  tell: (batch) => channel.postMessage(batch),
  listen: (hear) => channel.addEventListener('message', ({ data }) => hear(data)),
};
