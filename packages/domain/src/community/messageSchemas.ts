import * as z from 'zod';
import {createTextSchema} from '../common/fieldSchemas';
import {postSchema} from './postSchemas';
import {MAX_MESSAGE_IMAGE_COUNT} from './uploads';
import {uploadUrlSchema} from './uploadSchemas';

/** A message that may be empty, such as the optional one on a reservation request. */
export const messageContentSchema = z.object({
  text: createTextSchema(0, 1000).default(''),
  imageUrls: z.array(uploadUrlSchema).max(MAX_MESSAGE_IMAGE_COUNT).default([]),
});
export type MessageContent = z.output<typeof messageContentSchema>;

export function hasMessageContent({text, imageUrls}: MessageContent): boolean {
  return text.trim() !== '' || imageUrls.length > 0;
}

export const messageInputSchema = messageContentSchema.refine(
  hasMessageContent,
  {
    path: ['text'],
    message: 'text and imageUrls must not both be empty',
    params: {code: 'required'},
  },
);

export const messageSchema = postSchema.extend({
  text: z.string(),
  /** Signed, short-lived URLs. */
  imageUrls: z.array(z.string()),
});
export type Message = z.output<typeof messageSchema>;
