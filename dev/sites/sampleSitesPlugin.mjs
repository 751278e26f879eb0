import { readFile } from 'node:fs/promises';
import { extname } from 'node:path';

const PUBLIC_DIRECTORY = new URL('./public/', import.meta.url);
const CONTENT_TYPES = { '.html': 'text/html', '.css': 'text/css', '.js': 'text/javascript' };

/** Serves `NAME.localhost/PAGE` from public/NAME/PAGE.html. Scripts and styles are shared by all sites. */
async function serveSampleSite(request, response, next) {
  const [, siteName, port] = /^([a-z]+)\.localhost:(\d+)$/.exec(request.headers.host ?? '') ?? [];
  const [path] = request.url.split('?');
  if (!siteName) {
    next();
  } else if (siteName === 'down') {
    request.socket.destroy();
  } else if (path === '/dining-car') {
    response.writeHead(302, { Location: `http://oven.localhost:${port}/` }).end();
  } else if (siteName !== 'slow') {
    await sendFile(response, extname(path) ? path.slice(1) : `${siteName}/${path.slice(1) || 'index'}.html`, port);
  }
}

async function sendFile(response, filePath, port) {
  const isPublicFile = /^([a-z]+\/)?[a-z]+\.(html|css|js)$/.test(filePath);
  const content = isPublicFile && (await readFile(new URL(filePath, PUBLIC_DIRECTORY), 'utf8').catch(() => null));
  if (content) {
    response.writeHead(200, { 'Content-Type': `${CONTENT_TYPES[extname(filePath)]}; charset=utf-8` });
    response.end(content.replaceAll('.localhost:PORT', `.localhost:${port}`));
  } else {
    response.writeHead(404, { 'Content-Type': 'text/plain' }).end('Not found');
  }
}

/** Serves the sample sites on the preview's own port, under both `vite` and `vite preview`. */
export const sampleSitesPlugin = {
  name: 'sample-sites',
  configureServer(server) {
    server.middlewares.use(serveSampleSite);
  },
  configurePreviewServer(server) {
    server.middlewares.use(serveSampleSite);
  },
};
