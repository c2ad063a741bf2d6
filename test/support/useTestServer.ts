import {afterAll, beforeAll, beforeEach} from 'vitest';
import {startTestServer, type TestServer} from './testServer';

/** Starts one server for the enclosing Vitest suite and resets its clock before each test. */
export function useTestServer(options = {}) {
  const server = {} as TestServer;
  beforeAll(async () => {
    Object.assign(server, await startTestServer(options));
  });
  beforeEach(() => server.resetFakes());
  afterAll(() => server.stop?.());
  return server;
}
