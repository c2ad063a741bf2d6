import * as z from 'zod';
import {
  codeSchema,
  createTextSchema,
  currencySchema,
  idSchema,
  instantSchema,
  timeZoneSchema,
} from '../common/fieldSchemas';
import {ROLES} from '../common/permissions';

export const groupInputSchema = z.object({
  name: createTextSchema(1, 80),
  timeZone: timeZoneSchema,
  currency: currencySchema,
  userReturnDefault: z.boolean().optional(),
});
export type GroupInput = z.output<typeof groupInputSchema>;

export const groupUpdateSchema = groupInputSchema.partial();
export type GroupUpdate = z.output<typeof groupUpdateSchema>;

/** A group together with the caller's membership in it. */
export const groupSchema = z.object({
  id: idSchema,
  name: z.string(),
  timeZone: z.string(),
  currency: z.string(),
  userReturnDefault: z.boolean(),
  role: z.enum(ROLES),
  membershipId: idSchema,
  memberCount: z.int(),
  memberLimit: z.int(),
});
export type Group = z.output<typeof groupSchema>;

export const memberSchema = z.object({
  /** The membership id. */
  id: idSchema,
  userId: idSchema.nullable(),
  /** The user's name or the card's label. */
  displayName: z.string(),
  role: z.enum(ROLES),
  createdAt: instantSchema,
});
export type Member = z.output<typeof memberSchema>;

export const roleUpdateSchema = z.object({role: z.enum(['admin', 'member'])});
export type RoleUpdate = z.output<typeof roleUpdateSchema>;

export const invitationSchema = z.object({
  id: idSchema,
  token: z.string(),
  url: z.string(),
  expiresAt: instantSchema,
});
export type Invitation = z.output<typeof invitationSchema>;

export const invitationTokenSchema = z.object({token: codeSchema});

export const invitationPreviewSchema = z.object({
  groupId: idSchema,
  groupName: z.string(),
});
export type InvitationPreview = z.output<typeof invitationPreviewSchema>;
