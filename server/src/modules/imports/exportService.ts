import {
  formatItemRow,
  getLocalDate,
  ITEM_IMPORT_FIELDS,
} from '@lendcrate/domain';
import type {ServiceContext} from '../../core/context';
import type {CsvDownload, CsvRow} from '../../http/csvResponse';
import {getGroupRow} from '../groups/groupRowService';
import {loadFolderPathResolver} from './ownedItemService';
import {selectOwnedItemsAfter, type OwnedItemRow} from './queries';

const EXPORT_BATCH_SIZE = 1000;

/** Each batch is one keyset query, so a slow client holds no database connection. */
export async function exportItems(
  context: ServiceContext,
  groupId: string,
): Promise<CsvDownload> {
  const {currency, timeZone} = await getGroupRow(context, groupId);
  const addFolderPath = await loadFolderPathResolver(context, groupId);

  async function* generateBatches(): AsyncGenerator<CsvRow[]> {
    let rows: OwnedItemRow[] = [];
    do {
      rows = await selectOwnedItemsAfter(
        context.db,
        groupId,
        rows.at(-1),
        EXPORT_BATCH_SIZE,
      );
      yield rows.map(row => formatItemRow(addFolderPath(row), currency));
    } while (rows.length === EXPORT_BATCH_SIZE);
  }

  return {
    fileName: `items-${getLocalDate(context.clock.now().getTime(), timeZone)}.csv`,
    headers: ITEM_IMPORT_FIELDS,
    batches: generateBatches(),
  };
}
