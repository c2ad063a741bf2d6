import * as z from 'zod';
import {createTextSchema, idSchema, localeSchema} from '../common/fieldSchemas';

export const SIGN_IN_CODE_LIFETIME_MINUTES = 10;

const emailSchema = z
  .string()
  .normalize('NFKC')
  .trim()
  .toLowerCase()
  .min(1)
  .max(254, {abort: true})
  .check(z.email());
const displayNameSchema = createTextSchema(1, 80);

export const signUpSchema = z.object({
  email: emailSchema,
  displayName: displayNameSchema,
  locale: localeSchema.optional(),
});
export type SignUpRequest = z.output<typeof signUpSchema>;

export const codeRequestSchema = z.object({
  email: emailSchema,
  locale: localeSchema.optional(),
});
export type CodeRequest = z.output<typeof codeRequestSchema>;

export const loginSchema = z.object({
  email: emailSchema,
  code: z
    .string()
    .normalize('NFKC')
    .overwrite(code => code.replace(/\s/g, ''))
    .refine(code => /^\d{6}$/.test(code), {
      message: 'code must have 6 digits',
      params: {code: 'invalid_code_format'},
    }),
});
export type LoginRequest = z.output<typeof loginSchema>;

export const refreshSchema = z.object({
  refreshToken: createTextSchema(1, 200),
  /** A random secret of the client. With it, a refresh whose response was lost can be repeated until the next rotation. */
  retryKey: createTextSchema(32, 200).optional(),
});
export type RefreshRequest = z.output<typeof refreshSchema>;

export const tokenPairSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
});
export type TokenPair = z.output<typeof tokenPairSchema>;

export const profileSchema = z.object({
  /** Null for a card session. */
  userId: idSchema.nullable(),
  /** userId, or the membership id of a card. */
  actorId: idSchema,
  displayName: z.string(),
  email: z.string().nullable(),
  locale: localeSchema,
});
export type Profile = z.output<typeof profileSchema>;

export const profileUpdateSchema = z
  .object({displayName: displayNameSchema, locale: localeSchema})
  .partial();
export type ProfileUpdate = z.output<typeof profileUpdateSchema>;
