import {join, sep} from 'node:path';
import {Router} from 'express';
import expressStaticGzip from 'express-static-gzip';
import {contentSecurityPolicy} from 'helmet';
import {serverDirectory} from '../database/migrations';

export const webBuildDirectory = join(serverDirectory, '../web/dist');

/** Serves the built web app from its precompressed files. Every screen's URL returns index.html. */
export function createWebAppRouter(): Router {
  const serveFile = expressStaticGzip(webBuildDirectory, {
    enableBrotli: true,
    orderPreference: ['br'],
    serveStatic: {
      setHeaders(response, path) {
        const isHashed = path.startsWith(
          join(webBuildDirectory, 'assets') + sep,
        );
        response.setHeader(
          'Cache-Control',
          isHashed ? 'public, max-age=31536000, immutable' : 'no-cache',
        );
      },
    },
  });

  return Router()
    .use(
      contentSecurityPolicy({
        useDefaults: false,
        directives: {
          defaultSrc: ["'self'"],
          // The barcode reader is WebAssembly.
          scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
          // react-native-web creates its style sheet at run time.
          styleSrc: ["'self'", "'unsafe-inline'"],
          imgSrc: ["'self'", 'blob:', 'data:'],
          // A PDF opens as a blob: URL, which inherits this policy.
          objectSrc: ['blob:'],
          frameSrc: ['blob:'],
          baseUri: ["'none'"],
          formAction: ["'self'"],
          frameAncestors: ["'none'"],
        },
      }),
    )
    .use(serveFile)
    .get(/^\/(?!assets\/)/, (request, response, next) => {
      request.url = '/index.html';
      serveFile(request, response, next);
    });
}
