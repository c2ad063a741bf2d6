import * as z from 'zod';
import {createTextSchema, idSchema} from '../common/fieldSchemas';
import {UPLOAD_PURPOSES} from './uploads';

/** The url that POST /uploads returned. The server checks its author and purpose. */
export const uploadUrlSchema = createTextSchema(1, 2000);

export const uploadInputSchema = z.object({purpose: z.enum(UPLOAD_PURPOSES)});

export const uploadSchema = z.object({id: idSchema, url: z.string()});
export type Upload = z.output<typeof uploadSchema>;
