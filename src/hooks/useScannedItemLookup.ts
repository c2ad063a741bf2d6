import {fetchItemByCode, fetchItemByIsbn} from '../services/itemsApi';
import {parseScannedCode, type Item, type ScannedCode} from '@lendcrate/domain';
import {hasErrorCode} from '../utils/ApiError';

async function findGroupItem(
  groupId: string,
  scanned: ScannedCode,
): Promise<Item | null> {
  if (scanned.kind === 'isbn') {
    return fetchItemByIsbn(groupId, scanned.isbn);
  }
  if (scanned.kind !== 'item') {
    return null;
  }
  try {
    const item = await fetchItemByCode(scanned.code);
    return item.groupIds.includes(groupId) ? item : null;
  } catch (error) {
    if (hasErrorCode(error, 'not_found')) {
      return null;
    }
    throw error;
  }
}

/** Returns a function that resolves a label's QR code or a book's barcode to an item of groupId, or to null. */
export function useScannedItemLookup(
  groupId: string,
): (text: string) => Promise<Item | null> {
  return text => findGroupItem(groupId, parseScannedCode(text));
}
