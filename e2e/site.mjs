import {
  cpSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  renameSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { addServiceWorker } from '../scripts/offline.mjs';
import { serveDist } from '../scripts/server.mjs';

/** A static host with the web build under each path. It can be stopped, and goes with the test. */
export async function hostSite(test, paths = ['whisky']) {
  const root = mkdtempSync(join(tmpdir(), 'whisky-site-'));
  for (const path of paths) cpSync('dist', join(root, path), { recursive: true });
  const { server, url } = await serveDist(0, root);
  function stop() {
    server.close();
    server.closeAllConnections();
  }
  test.after(() => {
    stop();
    rmSync(root, { recursive: true });
  });
  return { origin: url, url: `${url}${paths[0]}/`, folder: join(root, paths[0]), stop };
}

/**
 * Turns a hosted build into the next one: its window has this title, and every script has a new
 * name, as after any change. Returns the scripts' paths.
 */
export async function publishNext(folder, title) {
  const scripts = join(folder, '_expo/static/js/web');
  const names = readdirSync(scripts);
  const renamed = (name) => name.replace('.js', '-next.js');
  for (const name of names) renameSync(join(scripts, name), join(scripts, renamed(name)));
  const paths = names.map((name) => join(scripts, renamed(name)));
  for (const path of [...paths, join(folder, 'index.html')]) {
    const text = readFileSync(path, 'utf8').replace('<title>Whisky Journal', `<title>${title}`);
    writeFileSync(
      path,
      names.reduce((now, name) => now.replaceAll(name, renamed(name)), text),
    );
  }
  await addServiceWorker(folder);
  return paths;
}
