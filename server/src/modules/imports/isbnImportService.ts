import {
  convertToIsbn13,
  planIsbnImport,
  type IsbnImportInput,
  type IsbnImportResult,
} from '@lendcrate/domain';
import type {ServiceContext} from '../../core/context';
import {findBooks} from '../books/service';
import {loadOwnedItems} from './ownedItemService';
import {applyPlan, loadImportGroup, type ImportTarget} from './planService';
import {selectItemIdsByIsbn13} from './queries';

export async function importIsbns(
  context: ServiceContext,
  target: ImportTarget,
  input: IsbnImportInput,
): Promise<IsbnImportResult> {
  const group = await loadImportGroup(context, target);
  const isbns = input.entries.map(({isbn}) => isbn);
  const ids = await selectItemIdsByIsbn13(
    context.db,
    group.id,
    isbns.map(convertToIsbn13),
  );
  const ownedItems = await loadOwnedItems(context, target, ids);
  const {creates, updates, ...outcome} = planIsbnImport(input, {
    // Of several items with one ISBN, the newest gets the copies.
    itemsByIsbn13: new Map(
      ownedItems.map(item => [convertToIsbn13(item.isbn as string), item]),
    ),
    booksByIsbn: await findBooks(context, isbns),
  });
  if (!target.dryRun) {
    await applyPlan(
      context,
      group,
      {creates, updates},
      {lockedItems: ownedItems},
    );
  }
  return {
    createdCount: creates.length,
    updatedCount: updates.length,
    ...outcome,
  };
}
