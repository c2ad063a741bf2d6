import fc from 'fast-check';
import {beforeAll, expect, it} from 'vitest';
import * as z from 'zod';
import {buildSample} from '../../dev/routeSamples';
import {listFields, replaceField} from './sampleFields';
import {routeCases, useSampleServer} from './sampleServer';

const {createScope, sendRecordedSample} = useSampleServer();
const RUNS_PER_FIELD = Number(process.env.RUNS_PER_FIELD ?? 6);

const encodeCursor = keys =>
  Buffer.from(JSON.stringify(keys)).toString('base64url');
const NIL_ID = '00000000-0000-0000-0000-000000000000';
const CURSOR_KEYS = [
  '0000-01-01T00:00:00Z',
  '9999-12-31T23:59:59Z',
  'a\0',
  '\ud800',
  2 ** 31,
  -(2 ** 53) + 1,
];

const boundaryValues = fc.constantFrom(
  ...[
    '',
    ' ',
    'a\0b',
    '\ud800',
    'a\udfff',
    '%_\\',
    "'; --",
    '{a,"b}',
    '\ufdfa'.repeat(120),
    'x'.repeat(5001),
    '__proto__',
    'constructor',
    NIL_ID,
  ],
  ...[
    0,
    -1,
    1.5,
    1_000_000,
    2 ** 31,
    2 ** 53,
    1e308,
    null,
    true,
    [],
    {},
    [null],
    ['a\0'],
    [NIL_ID, NIL_ID],
  ],
  ...[
    '2027-02-29',
    '2027-13-01',
    '0000-01-01',
    '1970-01-01',
    '2999-12-31',
    '9999-12-31',
    '24:00',
    '24:30',
    '00:00',
  ],
  ...CURSOR_KEYS.flatMap(key =>
    [[key], [key, NIL_ID], [key, key, NIL_ID]].map(encodeCursor),
  ),
);

function listDeclaredKeys(route) {
  return ['params', 'query', 'body'].flatMap(part =>
    Object.keys(
      (route[part] &&
        z.toJSONSchema(route[part], {io: 'input', unrepresentable: 'any'})
          .properties) ??
        {},
    ).map(key => [part, key]),
  );
}

let scope;
beforeAll(async () => {
  scope = await createScope();
});

it.each(routeCases.filter(([, route]) => listDeclaredKeys(route).length > 0))(
  '%s answers a boundary value without a 5xx or a partial write',
  async (_routeKey, route) => {
    let sample = await buildSample(route, scope);
    const fieldKeys = [
      ...listDeclaredKeys(route),
      ...listFields(sample)
        .map(([keys]) => keys)
        .filter(keys => keys.length > 2),
    ];
    await fc.assert(
      fc.asyncProperty(
        fc.constantFrom(...fieldKeys),
        boundaryValues,
        async (keys, value) => {
          const {status, writtenTables} = await sendRecordedSample(
            route,
            replaceField(sample, keys, value),
          );
          expect(status).toBeLessThan(500);
          expect(status >= 400 ? writtenTables : []).toEqual([]);
          sample =
            writtenTables.length > 0 ? await buildSample(route, scope) : sample;
        },
      ),
      {
        seed: routeCases.findIndex(([, other]) => other === route),
        numRuns: fieldKeys.length * RUNS_PER_FIELD,
        unbiased: true,
        endOnFailure: true,
      },
    );
  },
);
