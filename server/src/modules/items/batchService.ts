import {isDeepStrictEqual} from 'node:util';
import {
  ITEM_CODE_LENGTH,
  itemSettingsSchema,
  type ItemSettings,
} from '@lendcrate/domain';
import {v7 as generateOrderedId} from 'uuid';
import type {ServiceContext} from '../../core/context';
import {publishEvent} from '../../core/events';
import {generateCode} from '../../core/secrets';
import type {GroupRow} from '../groups/tables';
import {
  checkReservationConflicts,
  type ItemReduction,
} from '../reservations/conflictService';
import type {ItemChange} from './events';
import {
  insertItemGroups,
  refreshItemGroups,
  selectFolderIdsByItemId,
} from './itemGroupQueries';
import {insertItemRows, updateItemRows} from './itemQueries';
import {splitIntoBatches} from './recordsets';
import type {ItemRow} from './tables';

export interface ItemValues extends ItemSettings {
  /** A folder of the owner group. */
  folderId?: string | null;
  photoUploadId?: string | null;
}

type OwnerGroup = Pick<GroupRow, 'id' | 'currency' | 'timeZone'>;

interface UpdateOptions {
  confirmConflicts?: boolean;
  /** Checked together with the lowered stocks, so one request gives one list of conflicts. */
  otherReductions?: ItemReduction[];
}

const EDITABLE_FIELDS = [
  ...itemSettingsSchema.keyof().options,
  'folderId',
  'photoUploadId',
] as const;

/**
 * Creates items as context.actorId, in the order given. Call with ownerGroup locked.
 * Only one batch of full rows is in memory at a time.
 */
export async function createItems(
  context: ServiceContext,
  ownerGroup: OwnerGroup,
  itemValues: Iterable<ItemValues>,
): Promise<ItemChange['item'][]> {
  const {db, clock, actorId} = context;
  if (actorId === null) {
    throw new Error('createItems requires context.actorId');
  }
  const createdAt = clock.now();
  const createdItems: ItemChange['item'][] = [];
  for (const batch of splitIntoBatches(itemValues)) {
    const entries = batch.map(
      ({folderId = null, photoUploadId = null, ...settings}) => ({
        groupId: ownerGroup.id,
        folderId,
        item: {
          // The id breaks ties in createdAt, so a batch keeps its order in lists and exports.
          id: generateOrderedId(),
          ownerGroupId: ownerGroup.id,
          photoUploadId,
          currency: settings.price === null ? null : ownerGroup.currency,
          qrCode: generateCode(ITEM_CODE_LENGTH),
          likeCount: 0,
          completedLoanCount: 0,
          createdAt,
          createdBy: actorId,
          archivedAt: null,
          // Last, because on Node 20 a key added after a spread gives every object its own hidden class.
          ...settings,
        },
      }),
    );
    const rows = entries.map(({item}) => item);
    await insertItemRows(db, rows);
    await insertItemGroups(db, entries);
    createdItems.push(
      ...rows.map(({id, name, price, currency}) => ({
        id,
        name,
        price,
        currency,
      })),
    );
  }
  if (createdItems.length > 0) {
    await publishEvent(context, 'itemsChanged', {
      ownerGroupId: ownerGroup.id,
      changes: createdItems.map(item => ({action: 'created', item})),
    });
  }
  return createdItems;
}

function applyChanges(
  current: ItemRow & ItemValues,
  changes: Partial<ItemValues>,
  currency: string,
): {
  item: ItemRow & ItemValues;
  changedFields: NonNullable<ItemChange['changedFields']>;
} {
  const fields = EDITABLE_FIELDS.filter(
    field =>
      changes[field] !== undefined &&
      !isDeepStrictEqual(current[field], changes[field]),
  );
  const item = {
    ...current,
    ...Object.fromEntries(fields.map(field => [field, changes[field]])),
  };
  return {
    item: {...item, currency: item.price === null ? null : currency},
    changedFields: Object.fromEntries(
      fields.map(field => [field, {from: current[field], to: changes[field]}]),
    ),
  };
}

/**
 * Writes the changes that differ from the current values. Call with ownerGroup and the
 * items locked. Lowering stock under open reservations requires confirmConflicts.
 */
export async function updateItems(
  context: ServiceContext,
  ownerGroup: OwnerGroup,
  updates: readonly {item: ItemRow; changes: Partial<ItemValues>}[],
  {confirmConflicts, otherReductions = []}: UpdateOptions,
): Promise<void> {
  const {db} = context;
  const folderIdsByItemId = await selectFolderIdsByItemId(
    db,
    ownerGroup.id,
    updates.map(({item}) => item.id),
  );
  const results = updates
    .map(({item, changes}) =>
      applyChanges(
        {folderId: folderIdsByItemId.get(item.id), ...item},
        changes,
        ownerGroup.currency,
      ),
    )
    .filter(({changedFields}) => Object.keys(changedFields).length > 0);
  const reductions = results
    .filter(
      ({item, changedFields}) =>
        changedFields.stock && item.stock < Number(changedFields.stock.from),
    )
    .map(({item}) => ({
      item: {...item, timeZone: ownerGroup.timeZone},
      stock: item.stock,
    }));

  await updateItemRows(
    db,
    results.map(({item}) => item),
  );
  // After the write, so that the check uses the new grace days.
  await checkReservationConflicts(
    context,
    [...reductions, ...otherReductions],
    confirmConflicts,
  );
  if (results.length === 0) {
    return;
  }
  await refreshItemGroups(
    db,
    results.map(({item, changedFields}) => ({
      item,
      folderId: changedFields.folderId ? item.folderId : undefined,
    })),
  );
  await publishEvent(context, 'itemsChanged', {
    ownerGroupId: ownerGroup.id,
    changes: results.map(result => ({action: 'updated', ...result})),
  });
}
