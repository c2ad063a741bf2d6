import type {ItemSummary} from '@lendcrate/domain';
import type {Config} from '../../core/config';
import {buildPhotoUrl, buildThumbnailUrl} from '../uploads/service';
import {items, type ItemRow} from './tables';

export const summaryColumns = {
  id: items.id,
  ownerGroupId: items.ownerGroupId,
  name: items.name,
  author: items.author,
  photoUploadId: items.photoUploadId,
  stock: items.stock,
  price: items.price,
  currency: items.currency,
  likeCount: items.likeCount,
};

export type ItemSummaryRow = Pick<ItemRow, keyof typeof summaryColumns> & {
  availableQty: number;
};

export function convertItemSummary(
  config: Config,
  row: ItemSummaryRow,
): ItemSummary {
  return {
    id: row.id,
    ownerGroupId: row.ownerGroupId,
    name: row.name,
    author: row.author,
    photoUrl: buildPhotoUrl(config, row.photoUploadId),
    thumbnailUrl: buildThumbnailUrl(config, row.photoUploadId),
    stock: row.stock,
    availableQty: row.availableQty,
    price: row.price,
    currency: row.currency,
    likeCount: row.likeCount,
  };
}
