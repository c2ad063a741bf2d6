import {
  buildItemUrl,
  DomainError,
  MAX_CARDS_PER_DOCUMENT,
  MAX_LABELS_PER_DOCUMENT,
  type CardSheetRequest,
  type LabelSheetRequest,
} from '@lendcrate/domain';
import type {ServiceContext} from '../../core/context';
import {listCards} from '../cards/service';
import {listFolderSubtreeIds} from '../folders/service';
import {getGroupRow} from '../groups/groupRowService';
import * as queries from './queries';

// The renderers are imported on first use, so a process that never prints does not load PDFKit.

function requireCompleteSelection(
  foundCount: number,
  requestedIds: string[] | undefined,
): void {
  const missingCount = new Set(requestedIds).size - foundCount;
  if (missingCount > 0) {
    throw new DomainError(
      'not_found',
      `${missingCount} of the requested ids are not active in this group`,
    );
  }
  if (foundCount === 0) {
    throw new DomainError(
      'empty_print_selection',
      'The selection has no entry to print',
    );
  }
}

function createPrintLimitError(
  entryCount: number,
  details: {maximum: number; partCount?: number},
): DomainError {
  return new DomainError(
    'print_limit_exceeded',
    `entryCount ${entryCount} exceeds the maximum of ${details.maximum} per document`,
    {details},
  );
}

export async function createLabelSheet(
  context: ServiceContext,
  groupId: string,
  {
    itemIds,
    folderId,
    copyCount,
    isPerUnit,
    partNumber,
    ...options
  }: LabelSheetRequest,
): Promise<Buffer> {
  const selection = {
    groupId,
    itemIds,
    copyCount,
    isPerUnit,
    folderIds: folderId
      ? await listFolderSubtreeIds(context, groupId, folderId)
      : undefined,
  };
  const {itemCount, labelCount} = await queries.countSelection(
    context.db,
    selection,
  );
  requireCompleteSelection(itemCount, itemIds);

  const maximum = MAX_LABELS_PER_DOCUMENT;
  if (labelCount > maximum && partNumber === undefined) {
    throw createPrintLimitError(labelCount, {
      maximum,
      partCount: Math.ceil(labelCount / maximum),
    });
  }
  const endIndex = (partNumber ?? 1) * maximum;
  const rows = await queries.selectItemCodes(context.db, selection, {
    startIndex: endIndex - maximum,
    endIndex,
  });
  requireCompleteSelection(rows.length, undefined);

  const labels = rows.flatMap(({name, qrCode, labelCount: length}) =>
    Array.from({length}, () => ({
      itemName: name,
      code: qrCode,
      url: buildItemUrl(context.config.publicUrl, qrCode),
    })),
  );
  const group = await getGroupRow(context, groupId);
  const {renderLabelSheet} = await import('./pdf/renderLabelSheet');
  return renderLabelSheet(labels, {...options, groupName: group.name});
}

export async function createCardSheet(
  context: ServiceContext,
  groupId: string,
  {membershipIds, ...options}: CardSheetRequest,
): Promise<Buffer> {
  const cards = await listCards(context, groupId, membershipIds);
  requireCompleteSelection(cards.length, membershipIds);
  if (cards.length > MAX_CARDS_PER_DOCUMENT) {
    throw createPrintLimitError(cards.length, {
      maximum: MAX_CARDS_PER_DOCUMENT,
    });
  }
  const group = await getGroupRow(context, groupId);
  const {renderCardSheet} = await import('./pdf/renderCardSheet');
  return renderCardSheet(
    cards.map(({cardLabel, cardToken, url}) => ({
      cardLabel,
      url,
      code: cardToken,
    })),
    {...options, groupName: group.name},
  );
}
