import {randomUUID} from 'node:crypto';
import type {Message, MessageContent, Page, PageQuery} from '@lendcrate/domain';
import type {Caller} from '../../core/caller';
import type {ServiceContext} from '../../core/context';
import {publishEvent} from '../../core/events';
import {buildPage} from '../../database/pagination';
import {
  convertPostFields,
  getPostSortKeys,
  type WithAuthorName,
} from '../posts/postFields';
import type {ReservationEvents} from '../reservations/events';
import {getVisibleReservation} from '../reservations/service';
import {buildSignedUrl, referenceUploads} from '../uploads/service';
import {insertMessage, selectMessagePage} from './queries';
import type {MessageRow} from './tables';

function convertMessage(
  context: ServiceContext,
  caller: Caller,
  row: WithAuthorName<MessageRow>,
): Message {
  return {
    ...convertPostFields(row, caller),
    text: row.text,
    imageUrls: row.uploadIds.map(uploadId => buildSignedUrl(context, uploadId)),
  };
}

async function storeMessage(
  context: ServiceContext,
  reservationId: string,
  authorId: string,
  {text, imageUrls}: MessageContent,
  imageField = 'imageUrls',
): Promise<MessageRow> {
  const uploadIds = await referenceUploads(context, {
    urls: imageUrls,
    purpose: 'message',
    field: imageField,
  });
  const message = {
    id: randomUUID(),
    reservationId,
    authorId,
    text,
    uploadIds,
    createdAt: context.clock.now(),
  };
  await insertMessage(context.db, message);
  return message;
}

export async function listMessages(
  context: ServiceContext,
  caller: Caller,
  reservationId: string,
  query: PageQuery,
): Promise<Page<Message>> {
  await getVisibleReservation(context, caller, reservationId);
  const rows = await selectMessagePage(context.db, reservationId, query);
  return buildPage(rows, query.limit, getPostSortKeys, row =>
    convertMessage(context, caller, row),
  );
}

export async function postMessage(
  context: ServiceContext,
  caller: Caller,
  reservationId: string,
  content: MessageContent,
): Promise<Message> {
  await getVisibleReservation(context, caller, reservationId);
  const message = await storeMessage(
    context,
    reservationId,
    caller.actorId,
    content,
  );
  await publishEvent(context, 'messagePosted', {
    messageId: message.id,
    reservationId,
  });
  return convertMessage(context, caller, {
    ...message,
    authorName: caller.displayName,
  });
}

// The two event handlers publish no messagePosted, because subscribers receive the event that carries message.

export async function storeRequestMessage(
  context: ServiceContext,
  {reservation, message}: ReservationEvents['reservationChanged'],
): Promise<void> {
  if (message) {
    await storeMessage(
      context,
      reservation.id,
      context.actorId ?? reservation.borrowerId,
      message,
      'message.imageUrls',
    );
  }
}

export async function storeConditionMessage(
  context: ServiceContext,
  {reservation, message}: ReservationEvents['conditionReported'],
): Promise<void> {
  await storeMessage(
    context,
    reservation.id,
    context.actorId ?? reservation.borrowerId,
    message,
  );
}
