import {beforeAll, beforeEach} from 'vitest';
import {completeOnboarding} from '../../dev/paymentPages';
import {getRouteKey, sendSample} from '../../dev/routeSamples';
import {
  createSampleScope,
  PRIVATE_TEXT,
} from '../../dev/routeSamples/sampleScope';
import {listRoutes} from '../../server/src/core/serverModule';
import {modules} from '../../server/src/modules';
import {useTestServer} from '../support/useTestServer';

export const routeCases = listRoutes(modules).map(route => [
  getRouteKey(route),
  route,
]);

// A row trigger's record is rolled back with the row, so only committed writes remain.
const RECORD_WRITES = `
  create schema test;
  create table test.writes (table_name text);
  create function test.record_write() returns trigger language plpgsql
    as 'begin insert into test.writes values (tg_table_name); return null; end';
  do $$ declare table_name text; begin
    for table_name in select tablename from pg_tables
      where schemaname = 'public' and tablename not in ('rate_limit_counters', 'sign_in_codes')
    loop
      execute format('create trigger record_write after insert or update or delete on %I
        for each row execute function test.record_write()', table_name);
    end loop;
  end $$`;

export function useSampleServer() {
  const server = useTestServer({
    environment: {REQUESTS_PER_MINUTE: '1000000', MEMBER_LIMIT: '10000'},
  });
  beforeAll(async () => {
    await server.queryRows(RECORD_WRITES);
  });
  beforeEach(async () => {
    await server.queryRows('delete from rate_limit_counters');
  });
  const takeWrittenTables = async () =>
    (
      await server.queryRows('delete from test.writes returning table_name')
    ).map(row => row.table_name);

  return {
    server,
    async createScope() {
      const group = await server.createGroup({name: PRIVATE_TEXT});
      await completeOnboarding(group);
      const member = await group.addMember(PRIVATE_TEXT);
      return {
        group,
        ...createSampleScope({
          server,
          groupId: group.id,
          admin: group.admin,
          member,
        }),
      };
    },
    /** Returns the response with the names of the tables that the request changed. */
    async sendRecordedSample(route, sample, client = sample.sender) {
      await takeWrittenTables();
      const response = await sendSample(route, sample, client);
      return {...response, writtenTables: await takeWrittenTables()};
    },
  };
}
