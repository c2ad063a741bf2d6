import * as z from 'zod';
import {idSchema, instantSchema} from '../common/fieldSchemas';

/** The fields that comments, reviews and messages share. */
export const postSchema = z.object({
  id: idSchema,
  /** The user's name or the card's label; empty for a deleted account. */
  authorName: z.string(),
  /** Whether the caller is the author. */
  isOwn: z.boolean(),
  createdAt: instantSchema,
});
export type Post = z.output<typeof postSchema>;
