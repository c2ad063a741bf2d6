import {DomainError} from '@lendcrate/domain';
import express, {type Express, type RequestHandler} from 'express';
import helmet from 'helmet';
import type {ServiceContext} from './core/context';
import {listRoutes} from './core/serverModule';
import {handleError} from './http/errorHandler';
import {createRequestLogger} from './http/requestLog';
import {createRouter} from './http/router';

export interface AppDependencies {
  context: ServiceContext;
  /** Mounted at /app. */
  webApp: RequestHandler;
}

export function createApp({context, webApp}: AppDependencies): Express {
  const app = express();
  app.set('trust proxy', context.config.trustedProxyCount);
  app.disable('x-powered-by');
  // API responses are not cacheable, so hashing them has no use.
  app.disable('etag');

  app.use(createRequestLogger(context.logger));
  app.use(
    helmet({
      contentSecurityPolicy: {
        useDefaults: false,
        directives: {
          defaultSrc: ["'none'"],
          frameAncestors: ["'none'"],
          formAction: ["'self'"],
        },
      },
    }),
  );
  app.use(createRouter(context, listRoutes(context.modules)));
  app.get('/', (_request, response) => response.redirect('/app/'));
  app.use('/app', webApp);
  app.use(request => {
    throw new DomainError(
      'not_found',
      `No route matches ${request.method} ${request.path}`,
    );
  });
  app.use(handleError);
  return app;
}
