import express, { type Router } from 'express';
import { existsSync } from 'node:fs';
import { extname, join } from 'node:path';

/** The build puts a hash of the content in these names. */
const FINGERPRINTED = /[.-][0-9a-f]{32}(@\dx)?\.\w+(\.br|\.gz)?$/;
const SCRIPT_OR_WASM = /^(\/[\w-]+)+(\.[\w-]+)*\.(js|wasm)$/;
const SUFFIXES = { br: '.br', gzip: '.gz' };

export function serveWebApp(folder: string): Router {
  const router = express.Router();

  router.get(SCRIPT_OR_WASM, (request, response, next) => {
    response.vary('Accept-Encoding');
    for (const [encoding, suffix] of Object.entries(SUFFIXES)) {
      if (!request.acceptsEncodings(encoding)) continue;
      if (!existsSync(join(folder, request.path + suffix))) continue;
      response.type(extname(request.path)).set('Content-Encoding', encoding);
      request.url = request.path + suffix;
      break;
    }
    next();
  });

  // The app's own addresses, which have no extension, all open its one page.
  router.get(/^\/(?!c(\/|$))[^.]*$/, (request, _response, next) => {
    request.url = '/index.html';
    next();
  });

  router.use(
    express.static(folder, {
      setHeaders(response, path) {
        const forever = 'public, max-age=31536000, immutable';
        response.setHeader('Cache-Control', FINGERPRINTED.test(path) ? forever : 'no-cache');
      },
    }),
  );
  return router;
}
