import {
  collectSkippedRows,
  formatItemRow,
  ITEM_IMPORT_FIELDS,
  ITEM_TABLE_FORMAT,
  itemExportQuerySchema,
  itemImportQuerySchema,
  parseInput,
  planItemImport,
  readTable,
} from '@lendcrate/domain';
import {parse} from 'csv-parse/sync';
import {sendCsv} from '../../server/src/http/csvResponse';
import {insertItem} from './items';
import {requirePermission} from './store';
import {requireFileContent} from './uploadRoutes';

/** Reads comma-separated UTF-8 only. */
function readCsvTable(content) {
  const rows = parse(content, {bom: true}).map((cells, index) => ({
    rowNumber: index + 1,
    cells,
  }));
  return readTable([{name: null, rows}], ITEM_TABLE_FORMAT);
}

export const importRoutes = {
  'POST /items/import': context => {
    const {store, query} = context;
    const {groupId, dryRun} = parseInput(itemImportQuerySchema, query);
    requirePermission(context, groupId, 'manageItems');
    const items = store.items.findAll({ownerGroupId: groupId});
    const table = readCsvTable(requireFileContent(context));
    const {creates, updates, unchangedCount, rowErrors} = planItemImport(
      table,
      {
        currency: store.groups.get(groupId).currency,
        itemsById: new Map(items.map(item => [item.id, item])),
        booksByIsbn: new Map(),
      },
    );
    if (!dryRun) {
      creates.forEach(({values}) => insertItem(context, groupId, values));
      updates.forEach(({item}) => store.items.set(item.id, item));
    }
    return {
      createdCount: creates.length,
      updatedCount: updates.length,
      unchangedCount,
      skippedDuplicateCount: 0,
      rowErrors,
      skippedRows: collectSkippedRows(table, rowErrors),
      layout: table.layout,
    };
  },

  'GET /items/export': async context => {
    const {store, query, response} = context;
    const {groupId} = parseInput(itemExportQuerySchema, query);
    requirePermission(context, groupId, 'manageItems');
    const {currency} = store.groups.get(groupId);
    const rows = store.items
      .findAll({ownerGroupId: groupId})
      .map(item => formatItemRow(item, currency));
    await sendCsv(response, {
      fileName: 'items.csv',
      headers: ITEM_IMPORT_FIELDS,
      batches: [rows],
    });
  },
};
