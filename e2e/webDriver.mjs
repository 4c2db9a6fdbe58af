// Playwright drives only its own builds of WebKit and Firefox. Debian's speak WebDriver.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';

const PATIENCE_MS = 30000;
const ELEMENT = 'element-6066-11e4-a52e-4f735466cecf';

export const webKit = () => ({
  command: (port) => ['xvfb-run', '--auto-servernum', 'WebKitWebDriver', `--port=${port}`],
  capabilities: {},
});

export const firefox = (prefs = {}) => ({
  command: (port) => ['geckodriver', `--port=${port}`, '--websocket-port=0'],
  capabilities: { 'moz:firefoxOptions': { args: ['-headless'], prefs } },
});

async function freePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

/** Tries a step until it gives something. */
export async function patiently(step, what) {
  let cause;
  for (const end = Date.now() + PATIENCE_MS; Date.now() < end; await setTimeout(100)) {
    const result = await step().catch((error) => void (cause = error));
    if (result) return result;
  }
  throw new Error(`Never came true: ${what}`, { cause });
}

/** In the page: the last of the visible controls with such a name, which is a dialog's if one is open. */
function findControl(selector, name) {
  return [...document.querySelectorAll(selector)].findLast(
    (element) =>
      getComputedStyle(element).visibility === 'visible' &&
      (element.getAttribute('aria-label') ?? element.textContent).startsWith(name),
  );
}

/** Starts a browser with a home folder of its own. Both go with the test. */
export async function drive(test, { command, capabilities }) {
  const port = await freePort();
  const home = mkdtempSync(join(tmpdir(), 'whisky-browser-'));
  const [program, ...args] = command(port);
  const env = { ...process.env, HOME: home, XDG_CONFIG_HOME: home, XDG_CACHE_HOME: home };
  const driver = spawn(program, args, { env, stdio: 'ignore', detached: true });
  await once(driver, 'spawn');

  async function call(method, path, body) {
    const response = await fetch(`http://127.0.0.1:${port}${path}`, {
      method,
      headers: { 'Content-Type': 'application/json' },
      body: body && JSON.stringify(body),
    });
    const { value } = await response.json();
    if (!response.ok) throw new Error(`${value.error}: ${value.message}`);
    return value;
  }

  let session;
  test.after(async () => {
    if (session) await call('DELETE', session).catch(() => {});
    process.kill(-driver.pid);
    rmSync(home, { recursive: true, force: true, maxRetries: 5 });
  });
  await patiently(() => call('GET', '/status'), `${program} answers`);
  const started = await call('POST', '/session', { capabilities: { alwaysMatch: capabilities } });
  session = `/session/${started.sessionId}`;
  const post = (path, body = {}) => call('POST', session + path, body);

  const evaluate = (inPage, ...given) =>
    post('/execute/sync', { script: `return (${inPage})(...arguments)`, args: given });
  const waitFor = (inPage, ...given) =>
    patiently(() => evaluate(inPage, ...given), `${inPage} ${given}`);
  const actOn = (selector, name, action, body) =>
    patiently(async () => {
      const found = await evaluate(findControl, selector, name);
      return found && post(`/element/${found[ELEMENT]}/${action}`, body).then(() => true);
    }, `${name} is offered`);

  return {
    home,
    evaluate,
    waitFor,
    goto: (url) => post('/url', { url }),
    tap: (name) => actOn('button, [role=button], [role=tab]', name, 'click'),
    type: (name, text) => actOn('input, textarea', name, 'value', { text }),
    see: (text) => waitFor((wanted) => document.body.innerText.includes(wanted), text),
  };
}
