import type { RequestHandler } from 'express';
import helmet from 'helmet';

/** Every sync pays for these bytes, so the API gets only what matters for data. */
export const apiHeaders: RequestHandler = (_request, response, next) => {
  response.set({ 'Cache-Control': 'no-store', 'X-Content-Type-Options': 'nosniff' });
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
        // Reports and labels are printed from a frame.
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
