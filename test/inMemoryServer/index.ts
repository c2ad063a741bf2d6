import {DomainError, errorStatuses, getLoanStatus} from '@lendcrate/domain';
import express from 'express';
import multer from 'multer';
import {once} from 'node:events';
import {createApiClient} from '../../dev/apiClient';
import {publicAuthRoutes, resolveCaller} from './authRoutes';
import {calendarRoutes} from './calendarRoutes';
import {groupRoutes} from './groupRoutes';
import {importRoutes} from './importRoutes';
import {itemRoutes} from './itemRoutes';
import {reservationRoutes} from './reservationRoutes';
import {createStore} from './store';
import {publicUploadRoutes, uploadRoutes} from './uploadRoutes';

// A route's key is "METHOD path". Its handler returns the JSON body, if there is one.
const publicRoutes = {
  'GET /health': () => ({status: 'ok'}),
  ...publicAuthRoutes,
  ...publicUploadRoutes,
};
const authenticatedRoutes = {
  'GET /me': ({caller}) => caller,
  ...groupRoutes,
  ...importRoutes,
  ...itemRoutes,
  ...calendarRoutes,
  ...reservationRoutes,
  ...uploadRoutes,
};

function createRouter(store, routes, getCaller = _request => null) {
  const router = express.Router();
  for (const [key, handleRequest] of Object.entries(routes)) {
    const [method, path] = key.split(' ');
    router[method.toLowerCase()](path, async (request, response) => {
      const {params, query, body = {}, file} = request;
      const result = await handleRequest({
        store,
        caller: getCaller(request),
        params,
        query,
        body,
        file,
        response,
      });
      if (result === undefined) {
        response.end();
      } else {
        response.json(result);
      }
    });
  }
  return router;
}

function handleError(error, _request, response, next) {
  if (!(error instanceof DomainError)) {
    return next(error);
  }
  const {code, message, details, fieldErrors} = error;
  response
    .status(errorStatuses[code])
    .json({error: {code, message, details, fieldErrors}});
}

/**
 * Serves the core API from maps, on a free loopback port and a stopped clock.
 * It has no folders, blocked ranges, shared items, non-member lending, payments,
 * token expiry or idempotency keys. fixtureRoutes take precedence over its own routes.
 */
export async function startInMemoryServer(fixtureRoutes = {}) {
  const store = createStore(Date.now());
  const unhandledRequests = [];
  let isAccepting = true;
  const authenticateRequest = request =>
    resolveCaller(store, {
      accessToken: request.get('Authorization')?.replace('Bearer ', ''),
    });

  const httpServer = express()
    .use((request, _response, next) =>
      isAccepting ? next() : request.socket.destroy(),
    )
    .use(express.json(), multer().single('file'))
    .use(createRouter(store, fixtureRoutes))
    .use(createRouter(store, publicRoutes))
    .use(createRouter(store, authenticatedRoutes, authenticateRequest))
    .use(({method, path}) => {
      unhandledRequests.push(`${method} ${path}`);
      throw new DomainError('not_found', `No route matches ${method} ${path}`);
    })
    .use(handleError)
    .listen(0, '127.0.0.1');
  await once(httpServer, 'listening');
  store.publicUrl = `http://127.0.0.1:${httpServer.address().port}`;

  return {
    url: store.publicUrl,
    anonymous: createApiClient(store.publicUrl),
    unhandledRequests,
    readSignInCode: async email => store.signInCodesByEmail.get(email).code,

    /** Sets the clock and marks overdue loans. */
    async setClock(instant) {
      store.now = new Date(instant).getTime();
      for (const loan of store.reservations.findAll({status: 'on_loan'})) {
        loan.status = getLoanStatus(loan.end, store.now);
      }
    },

    /** While false, every request's connection is dropped. The port stays bound, so no other server can take it. */
    setAvailable(isAvailable) {
      isAccepting = isAvailable;
    },

    async stop() {
      const closed = new Promise(resolve => httpServer.close(resolve));
      httpServer.closeAllConnections();
      await closed;
    },
  };
}
