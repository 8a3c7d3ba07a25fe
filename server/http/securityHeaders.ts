import type { RequestHandler } from 'express';
import helmet from 'helmet';

const OWN_AND_LOCAL_SOURCES = ["'self'", 'blob:', 'data:'];

/** The policy allows no third-party origin. */
export function createSecurityHeaders(): RequestHandler {
  return helmet({
    contentSecurityPolicy: {
      directives: {
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        styleSrc: ["'self'", "'unsafe-inline'"],
        fontSrc: OWN_AND_LOCAL_SOURCES,
        imgSrc: OWN_AND_LOCAL_SOURCES,
        mediaSrc: OWN_AND_LOCAL_SOURCES,
        connectSrc: OWN_AND_LOCAL_SOURCES,
        workerSrc: ["'self'", 'blob:'],
        upgradeInsecureRequests: null,
      },
    },
  });
}
