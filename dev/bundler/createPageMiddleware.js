const fs = require('node:fs');
const path = require('node:path');

const PROJECT_ROOT = path.resolve(__dirname, '../..');

const FILES_BY_PATHNAME = new Map([
  ['/', 'dev/browser/page/index.html'],
  ['/page.css', 'dev/browser/page/page.css'],
  ['/loadBundle.js', 'dev/browser/page/loadBundle.js'],
  ['/icon.svg', 'ios/Artwork/AppIcon.svg'],
  ['/Figtree-Medium.ttf', 'src/assets/fonts/Figtree-Medium.ttf'],
  ['/Figtree-Bold.ttf', 'src/assets/fonts/Figtree-Bold.ttf'],
  ['/Figtree-ExtraBold.ttf', 'src/assets/fonts/Figtree-ExtraBold.ttf'],
]);

const CONTENT_TYPES = {
  '.css': 'text/css',
  '.html': 'text/html; charset=utf-8',
  '.js': 'text/javascript',
  '.svg': 'image/svg+xml',
  '.ttf': 'font/ttf',
};

/** Serves the preview's static files, and `/config.js`, which passes `standInUrl` to the bundle. */
function createPageMiddleware(standInUrl) {
  return (request, response, next) => {
    const [pathname] = request.url.split('?');
    const file = FILES_BY_PATHNAME.get(pathname);

    if (pathname === '/config.js') {
      response.setHeader('Content-Type', CONTENT_TYPES['.js']);
      response.end(`globalThis.standInUrl = ${JSON.stringify(standInUrl)};`);
    } else if (file) {
      response.setHeader('Content-Type', CONTENT_TYPES[path.extname(file)]);
      response.end(fs.readFileSync(path.join(PROJECT_ROOT, file)));
    } else {
      next();
    }
  };
}

module.exports = { createPageMiddleware };
