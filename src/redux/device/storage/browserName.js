/**
 * The name of a database, a lock or a key. All sites under one host name share those, so a copy of
 * the app under a path adds that path.
 * @param {string} name
 */
export function browserName(name) {
  const path = new URL('.', location.href).pathname;
  return path === '/' ? name : `${name} ${path}`;
}
