import {afterAll, beforeAll, beforeEach, describe} from 'vitest';
import {startInMemoryServer} from '../inMemoryServer';
import {START_TIME, startTestServer} from '../support/testServer';

/** Runs the tests that defineTests declares once against each server. */
export function describeContract(title, defineTests) {
  describe.each([
    ['real', startTestServer],
    ['in-memory', startInMemoryServer],
  ])(`${title} on the %s server`, (_serverName, startServer) => {
    const server = {};
    beforeAll(async () => {
      Object.assign(server, await startServer());
    });
    beforeEach(() => server.setClock(START_TIME));
    afterAll(() => server.stop?.());
    defineTests(server);
  });
}

/** The expected shape of an error response, for toMatchObject. */
export function buildErrorResponse(status, code, fields = {}) {
  return {status, body: {error: {code, ...fields}}};
}
