import * as z from 'zod';
import {createTextSchema, idSchema} from '../common/fieldSchemas';
import {FOLDER_PATH_SEPARATOR} from './folderPaths';
import {FOLDER_LIMITS} from './limits';

export const folderNameSchema = createTextSchema(
  1,
  FOLDER_LIMITS.nameLength,
).refine(name => !name.includes(FOLDER_PATH_SEPARATOR), {
  message: 'name must not contain "/"',
  params: {code: 'folder_name_has_slash'},
});

/** Validates the result of splitFolderPath. */
export const folderPathSchema = z
  .array(folderNameSchema)
  .max(FOLDER_LIMITS.depth);

export const folderInputSchema = z.object({
  name: folderNameSchema,
  parentId: idSchema.nullable().optional(),
});
export type FolderInput = z.output<typeof folderInputSchema>;

export const folderUpdateSchema = folderInputSchema.partial();
export type FolderUpdate = z.output<typeof folderUpdateSchema>;

export const folderSchema = z.object({
  id: idSchema,
  groupId: idSchema,
  parentId: idSchema.nullable(),
  name: z.string(),
  /** The names from the root to this folder, such as `Cameras/Lenses`. */
  path: z.string(),
});
export type Folder = z.output<typeof folderSchema>;
