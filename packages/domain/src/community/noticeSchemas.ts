import * as z from 'zod';
import {
  createTextSchema,
  idSchema,
  instantSchema,
} from '../common/fieldSchemas';

const noticeFields = {
  title: createTextSchema(1, 120),
  body: createTextSchema(0, 5000),
  pinned: z.boolean(),
};

export const noticeInputSchema = z.object({
  title: noticeFields.title,
  body: noticeFields.body.default(''),
  pinned: noticeFields.pinned.default(false),
});
export type NoticeInput = z.output<typeof noticeInputSchema>;

export const noticeUpdateSchema = z.object(noticeFields).partial();
export type NoticeUpdate = z.output<typeof noticeUpdateSchema>;

export const noticeSchema = z.object({
  id: idSchema,
  groupId: idSchema,
  title: z.string(),
  body: z.string(),
  pinned: z.boolean(),
  createdAt: instantSchema,
});
export type Notice = z.output<typeof noticeSchema>;
