const tags = new Set();

/** `sleep` is what a browser does to the locks of a hidden tab. */
export const display = { staysOn: () => tags.size > 0, sleep: () => tags.clear() };

beforeEach(display.sleep);

export async function activateKeepAwakeAsync(tag) {
  await null;
  tags.add(tag);
}

export async function deactivateKeepAwake(tag) {
  if (!tags.delete(tag)) throw new Error(`The wake lock with tag ${tag} has not activated yet`);
}
