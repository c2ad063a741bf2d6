import * as z from 'zod';

export const pageQuerySchema = z.object({
  cursor: z.string().min(1).max(4000).optional(),
  limit: z.coerce.number().int().min(1).max(100).default(30),
});
export type PageQuery = z.output<typeof pageQuerySchema>;

export interface Page<Row> {
  data: Row[];
  nextCursor: string | null;
}

export function createPageSchema<Row>(
  rowSchema: z.ZodType<Row>,
): z.ZodType<Page<Row>> {
  return z.object({
    data: z.array(rowSchema),
    nextCursor: z.string().nullable(),
  });
}
