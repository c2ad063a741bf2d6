import {
  collectSkippedRows,
  convertToIsbn13,
  createItemPlanner,
  IMPORT_LIMITS,
  listRowIds,
  listUntitledIsbns,
  type ItemImportOptions,
  type ItemImportPlan,
  type ItemImportPreview,
  type ItemImportResult,
  type ItemTable,
  type PlannedCreate,
} from '@lendcrate/domain';
import type {ServiceContext} from '../../core/context';
import {findBooks} from '../books/service';
import {checkFolderPaths} from '../folders/service';
import type {GroupRow} from '../groups/tables';
import {buildSortName} from '../items/searchKeys';
import {findReservationConflicts} from '../reservations/conflictService';
import {loadOwnedItems} from './ownedItemService';
import {
  applyPlan,
  listFolderPaths,
  loadImportGroup,
  type ImportTarget,
} from './planService';
import {selectListedKeys} from './queries';
import {iterateInTimeSlices} from './timeSlices';

/** Returns those of creates that match an item in the group's list by ISBN-13 or normalised name. */
async function findDuplicates(
  {db}: ServiceContext,
  groupId: string,
  creates: PlannedCreate[],
): Promise<Set<PlannedCreate>> {
  const candidates = creates.map(create => ({
    create,
    sortName: buildSortName(create.values.name),
    isbn13: create.values.isbn && convertToIsbn13(create.values.isbn),
  }));
  const sortNames = await selectListedKeys(
    db,
    groupId,
    'sortName',
    candidates.map(({sortName}) => sortName),
  );
  const isbn13s = await selectListedKeys(
    db,
    groupId,
    'isbn13',
    candidates.flatMap(({isbn13}) => isbn13 ?? []),
  );
  return new Set(
    candidates
      .filter(
        ({sortName, isbn13}) => sortNames.has(sortName) || isbn13s.has(isbn13),
      )
      .map(({create}) => create),
  );
}

async function buildPreview(
  context: ServiceContext,
  group: GroupRow,
  {creates, updates}: ItemImportPlan,
  duplicates: Set<PlannedCreate>,
): Promise<ItemImportPreview> {
  const reductions = updates
    .filter(({changes}) =>
      changes.some(
        ({field, from, to}) => field === 'stock' && Number(to) < Number(from),
      ),
    )
    .map(({item: {id, name, stock}}) => ({
      item: {id, name, ownerGroupId: group.id, timeZone: group.timeZone},
      stock,
    }));
  return {
    creates: creates.slice(0, IMPORT_LIMITS.previewRowCount).map(create => {
      const {name, stock, price, folder} = create.values;
      return {
        rowNumber: create.rowNumber,
        name,
        stock,
        price,
        folder,
        isDuplicate: duplicates.has(create),
      };
    }),
    updates: updates
      .slice(0, IMPORT_LIMITS.previewRowCount)
      .map(({rowNumber, item, changes}) => ({
        rowNumber,
        name: item.name,
        changes,
      })),
    duplicateCount: duplicates.size,
    pricedCount:
      creates.filter(({values}) => values.price).length +
      updates.filter(({item}) => item.price).length,
    conflicts: await findReservationConflicts(context, reductions),
  };
}

export async function importItems(
  context: ServiceContext,
  target: ImportTarget,
  table: ItemTable,
  {skipDuplicates, confirmConflicts}: ItemImportOptions,
): Promise<ItemImportResult> {
  const group = await loadImportGroup(context, target);
  const ownedItems = await loadOwnedItems(context, target, listRowIds(table));
  const {plan, addRow} = createItemPlanner(table, {
    currency: group.currency,
    itemsById: new Map(ownedItems.map(item => [item.id, item])),
    booksByIsbn: await findBooks(context, listUntitledIsbns(table)),
  });
  for await (const row of iterateInTimeSlices(table.rows)) {
    addRow(row);
  }
  const duplicates =
    target.dryRun || skipDuplicates
      ? await findDuplicates(context, group.id, plan.creates)
      : new Set<PlannedCreate>();
  if (skipDuplicates) {
    plan.creates = plan.creates.filter(create => !duplicates.has(create));
  }

  const result: ItemImportResult = {
    createdCount: plan.creates.length,
    updatedCount: plan.updates.length,
    unchangedCount: plan.unchangedCount,
    skippedDuplicateCount: skipDuplicates ? duplicates.size : 0,
    rowErrors: plan.rowErrors,
    layout: table.layout,
    skippedRows: collectSkippedRows(table, plan.rowErrors),
  };
  if (target.dryRun) {
    await checkFolderPaths(context, group.id, listFolderPaths(plan));
    return {
      ...result,
      preview: await buildPreview(context, group, plan, duplicates),
    };
  }
  await applyPlan(context, group, plan, {
    lockedItems: ownedItems,
    confirmConflicts,
  });
  return result;
}
