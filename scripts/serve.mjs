import { once } from 'node:events';
import { createServer } from 'node:http';
import sirv from 'sirv';

/** Serves a web build on loopback only. Any route gets the page, so links into the app work. */
export async function serve(folder, port) {
  const setHeaders = (response, path) => {
    const hashed = /[.-][0-9a-f]{32}\./.test(path);
    response.setHeader('Cache-Control', hashed ? 'public, max-age=31536000, immutable' : 'no-cache');
  };
  // `dev` reads the folder on each request, so a rebuild needs no restart.
  const server = createServer(sirv(folder, { single: true, dev: true, etag: true, setHeaders }));
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return { server, url: `http://127.0.0.1:${server.address().port}` };
}
