import type { RequestHandler } from 'express';
import helmet from 'helmet';

/** Every sync pays for these bytes, so the API gets only what matters for data. */
export const apiHeaders: RequestHandler = (_request, response, next) => {
  response.set({ 'Cache-Control': 'no-store', 'X-Content-Type-Options': 'nosniff' });
  next();
};

/** On top of `pageHeaders`. A customer's page runs no script, and its address is a secret. */
export const customerPageHeaders: RequestHandler = (_request, response, next) => {
  response.set({
    'Content-Security-Policy':
      "default-src 'none'; style-src 'self'; font-src 'self'; img-src 'self'; form-action 'self'; base-uri 'none'; frame-ancestors 'none'",
    'Cache-Control': 'no-store',
    'Referrer-Policy': 'no-referrer',
    'X-Robots-Tag': 'noindex, nofollow',
  });
  next();
};

/** Over plain HTTP, as on an office network, the headers that need HTTPS are left out. */
export function pageHeaders(publicUrl: string): RequestHandler {
  const isSecure = publicUrl.startsWith('https:');
  const madeInThePage = ["'self'", 'blob:', 'data:'];
  return helmet({
    contentSecurityPolicy: {
      directives: {
        // The QR decoder is WebAssembly, and React Native Web writes its styles into the page.
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        styleSrc: ["'self'", "'unsafe-inline'"],
        fontSrc: ["'self'", 'data:'],
        imgSrc: madeInThePage,
        connectSrc: madeInThePage,
        // A browser's PDF viewer inherits this policy when it opens a file made in the page.
        frameSrc: ["'self'", 'blob:'],
        objectSrc: ['blob:'],
        upgradeInsecureRequests: null,
      },
    },
    strictTransportSecurity: isSecure && { includeSubDomains: false },
    crossOriginOpenerPolicy: isSecure,
    originAgentCluster: isSecure,
  });
}
