import { once } from 'node:events';
import { createServer } from 'node:http';
import sirv from 'sirv';

/** Serves dist/ on loopback only. Port 0 takes any free one. */
export async function serveDist(port) {
  const server = createServer(sirv('dist', { dev: true })).listen(port, '127.0.0.1');
  await once(server, 'listening');
  return { server, url: `http://127.0.0.1:${server.address().port}/` };
}
