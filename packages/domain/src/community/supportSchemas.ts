import * as z from 'zod';
import {createTextSchema, idSchema} from '../common/fieldSchemas';
import {uploadUrlSchema} from './uploadSchemas';

export const supportTicketInputSchema = z.object({
  subject: createTextSchema(1, 200),
  body: createTextSchema(1, 5000),
  imageUrl: uploadUrlSchema.nullish(),
});
export type SupportTicketInput = z.output<typeof supportTicketInputSchema>;

export const supportTicketSchema = z.object({id: idSchema});
export type SupportTicket = z.output<typeof supportTicketSchema>;
