import {
  convertToIsbn13,
  folderNameSchema,
  ITEM_LIMITS,
  itemSettingsSchema,
} from '@lendcrate/domain';
import fc from 'fast-check';
import Papa from 'papaparse';
import {describe, expect, it} from 'vitest';
import {requireSuccess} from '../../../../dev/apiClient';
import {createImportGroup} from '../../../../test/fixtures/imports/importGroup';
import {useTestServer} from '../../../../test/support/useTestServer';

const PORTABLE_UNITS = [
  ...'"\'=+-@＝,;\t\n \\%_#aZ0éｶカ\u00a0\u3000\u2028\ufeff',
  '👩‍🔬',
  '🎥',
  "'=",
  '""',
];
/** A file cannot carry these into a new item, but they must survive a re-import by id. */
const LOSSY_UNITS = ['\r', '\r\n', '\ufffd', '#N/A'];

function createItemArbitrary(unitArbitrary) {
  const text = fc.string({unit: unitArbitrary, maxLength: 8});
  const isbn = fc.oneof(
    fc.constantFrom('080442957X', '0306406152', '0061120081'),
    fc
      .nat(999_999_999)
      .map(number => convertToIsbn13(String(number).padStart(9, '0'))),
  );
  return fc.record({
    folderName: fc.option(
      text.filter(name => folderNameSchema.safeParse(name).success),
      {freq: 2},
    ),
    settings: fc
      .record({
        name: text,
        description: text,
        hashtags: fc.array(
          text.map(hashtag => hashtag.replace(/[,;]/g, '')),
          {maxLength: 3},
        ),
        isbn: fc.option(isbn),
        author: fc.option(text),
        publisher: fc.option(text),
        maxDays: fc.integer({min: 1, max: ITEM_LIMITS.maxDays}),
        graceBefore: fc.nat(ITEM_LIMITS.graceDays),
        graceAfter: fc.nat(ITEM_LIMITS.graceDays),
        stock: fc.integer({min: 1, max: ITEM_LIMITS.stock}),
        hourly: fc.boolean(),
        allowNonMembers: fc.boolean(),
        price: fc.option(fc.integer({min: 50, max: ITEM_LIMITS.price})),
        userReturn: fc.option(fc.boolean()),
      })
      .filter(settings => itemSettingsSchema.safeParse(settings).success),
  });
}

describe('export followed by import', () => {
  const server = useTestServer();

  function assertForGroups(unitArbitrary, checkGroup) {
    return fc.assert(
      fc.asyncProperty(
        fc.constantFrom('EUR', 'JPY'),
        fc.array(createItemArbitrary(unitArbitrary), {
          maxLength: 20,
          size: 'max',
        }),
        async (currency, entries) => {
          const group = await createImportGroup(server, {currency});
          for (const {folderName, settings} of entries) {
            // A repeated folder name is refused, and its item then has no folder.
            const folder =
              folderName &&
              (await group.admin.post(`/groups/${group.id}/folders`, {
                name: folderName,
              }));
            await group.createItem({...settings, folderId: folder?.body.id});
          }
          await checkGroup(group);
        },
      ),
      {seed: 1, numRuns: 8},
    );
  }

  it('changes nothing and exports no formula', () =>
    assertForGroups(
      fc.oneof(
        {
          weight: 4,
          arbitrary: fc.constantFrom(...PORTABLE_UNITS, ...LOSSY_UNITS),
        },
        {
          weight: 1,
          arbitrary: fc.string({unit: 'binary', minLength: 1, maxLength: 1}),
        },
      ),
      async group => {
        const items = await group.listItems();
        const csv = await group.exportCsv();
        const cells = Papa.parse<string[]>(csv, {
          delimiter: ',',
          newline: '\r\n',
        }).data.flat();
        expect(cells.filter(cell => /^[=+\-@＝]/.test(cell))).toEqual([]);
        expect(await requireSuccess(group.importFile(csv))).toMatchObject({
          createdCount: 0,
          updatedCount: 0,
          unchangedCount: items.length,
          rowErrors: [],
        });
        expect(await group.listItems()).toEqual(items);
      },
    ));

  it('copies every value to another group when the id column is ignored', () =>
    assertForGroups(fc.constantFrom(...PORTABLE_UNITS), async group => {
      const listValues = async ({listItems, getFolderPath}) =>
        Promise.all(
          (await listItems()).map(async item => [
            itemSettingsSchema.parse(item),
            await getFolderPath(item),
          ]),
        );
      const copy = await createImportGroup(server, {currency: group.currency});
      await requireSuccess(
        copy.importFile(await group.exportCsv(), {
          columnMapping: '{"id":null}',
        }),
      );
      expect(await listValues(copy)).toEqual(await listValues(group));
    }));
});
