import { once } from 'node:events';
import { createServer } from 'node:http';
import sirv from 'sirv';

/** Serves a web build on loopback only. Port 0 takes any free one. */
export async function serveDist(port, folder = 'dist') {
  // With ETags, a browser keeps the scripts that it has compiled.
  const server = createServer(sirv(folder, { dev: true, etag: true })).listen(port, '127.0.0.1');
  await once(server, 'listening');
  return { server, url: `http://127.0.0.1:${server.address().port}/` };
}
