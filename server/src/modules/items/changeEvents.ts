import type {ServiceContext} from '../../core/context';
import {publishEvent} from '../../core/events';
import type {ItemChange} from './events';
import type {ItemRow} from './tables';

/** Publishes itemsChanged for changes to one item. */
export async function publishItemChanges(
  context: ServiceContext,
  item: ItemRow,
  changes: Omit<ItemChange, 'item'>[],
): Promise<void> {
  if (changes.length > 0) {
    await publishEvent(context, 'itemsChanged', {
      ownerGroupId: item.ownerGroupId,
      changes: changes.map(change => ({...change, item})),
    });
  }
}
