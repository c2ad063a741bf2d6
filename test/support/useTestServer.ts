import {afterAll, beforeAll, beforeEach} from 'vitest';
import {START_TIME, startTestServer, type TestServer} from './testServer';

/** Starts one server for the enclosing Vitest suite and resets its clock before each test. */
export function useTestServer(options = {}) {
  const server = {} as TestServer;
  beforeAll(async () => {
    Object.assign(server, await startTestServer(options));
  });
  beforeEach(() => server.clock.setTime(new Date(START_TIME)));
  afterAll(() => server.stop?.());
  return server;
}
