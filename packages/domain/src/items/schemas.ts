import * as z from 'zod';
import {
  codeSchema,
  createTextSchema,
  currencySchema,
  dateSchema,
  idSchema,
  instantSchema,
} from '../common/fieldSchemas';
import {isbnSchema} from '../books/schemas';
import {uploadUrlSchema} from '../community/uploadSchemas';
import {pageQuerySchema} from '../common/pageSchemas';
import {parseHashtags} from './hashtags';
import {ITEM_LIMITS, ITEM_SORTS} from './limits';

const bookTagSchema = createTextSchema(0, ITEM_LIMITS.bookTagLength)
  .nullable()
  .transform(text => text || null);

const graceDaysSchema = z.int().min(0).max(ITEM_LIMITS.graceDays);

/** The settings that the editor and an import share. */
export const itemSettingsSchema = z.object({
  name: createTextSchema(1, ITEM_LIMITS.nameLength),
  description: createTextSchema(0, ITEM_LIMITS.descriptionLength)
    .nullable()
    .transform(text => text ?? ''),
  hashtags: z
    .array(z.string())
    .transform(texts => parseHashtags(texts.join(' ')))
    .pipe(
      z
        .array(createTextSchema(1, ITEM_LIMITS.hashtagLength))
        .max(ITEM_LIMITS.hashtagCount),
    ),
  isbn: createTextSchema(0, 40)
    .nullable()
    .transform(text => text || null)
    .pipe(isbnSchema.nullable()),
  author: bookTagSchema,
  publisher: bookTagSchema,
  maxDays: z.int().min(1).max(ITEM_LIMITS.maxDays),
  graceBefore: graceDaysSchema,
  graceAfter: graceDaysSchema,
  stock: z.int().min(1).max(ITEM_LIMITS.stock),
  hourly: z.boolean(),
  allowNonMembers: z.boolean(),
  /** Minor units per day; 0 and null both mean free. */
  price: z
    .int()
    .min(0)
    .max(ITEM_LIMITS.price)
    .nullable()
    .transform(price => price || null),
  userReturn: z.boolean().nullable(),
});
export type ItemSettings = z.output<typeof itemSettingsSchema>;

/** Inclusive dates in the owner group's time zone. */
const blockedDatesSchema = z
  .object({startDate: dateSchema, endDate: dateSchema})
  .refine(range => range.startDate <= range.endDate, {
    path: ['endDate'],
    message: 'endDate must not precede startDate',
    params: {code: 'end_before_start'},
  });
export type BlockedDates = z.output<typeof blockedDatesSchema>;

export const blockedRangeInputSchema = blockedDatesSchema.safeExtend({
  confirmConflicts: z.boolean().optional(),
});
export type BlockedRangeInput = z.output<typeof blockedRangeInputSchema>;

const groupIdsSchema = z
  .array(idSchema)
  .min(1)
  .max(ITEM_LIMITS.groupCount)
  .overwrite(groupIds => [...new Set(groupIds)]);

export const itemUpdateSchema = itemSettingsSchema
  .extend({
    photoUrl: uploadUrlSchema.nullable(),
    /** When given, it must equal the owner group's currency. */
    currency: currencySchema.nullable(),
    groupIds: groupIdsSchema,
    /** The item's folder in the owner group. */
    folderId: idSchema.nullable(),
    /** Replaces the blocked ranges that have not ended. */
    blockedRanges: z
      .array(blockedDatesSchema)
      .max(ITEM_LIMITS.blockedRangeCount),
    confirmConflicts: z.boolean(),
  })
  .partial();
export type ItemUpdate = z.output<typeof itemUpdateSchema>;

/** groupIds[0] becomes the owner group. */
export const itemInputSchema = itemUpdateSchema.extend({
  name: itemSettingsSchema.shape.name,
  groupIds: groupIdsSchema,
});
export type ItemInput = z.output<typeof itemInputSchema>;

export const itemGroupInputSchema = z.object({
  folderId: idSchema.nullable().optional(),
});
export type ItemGroupInput = z.output<typeof itemGroupInputSchema>;

export const itemAccessQuerySchema = z.object({qrCode: codeSchema.optional()});

const searchTextSchema = createTextSchema(0, ITEM_LIMITS.searchLength);

export const itemListQuerySchema = pageQuerySchema.extend({
  q: searchTextSchema.optional(),
  tag: z
    .union([
      searchTextSchema,
      z.array(searchTextSchema).max(ITEM_LIMITS.hashtagCount),
    ])
    .optional(),
  folderId: idSchema.optional(),
  sort: z.enum(ITEM_SORTS).default('newest'),
  available: z.stringbool().default(false),
});
export type ItemListQuery = z.output<typeof itemListQuerySchema>;

export const hashtagQuerySchema = pageQuerySchema.extend({
  /** A prefix. */
  q: searchTextSchema.optional(),
});
export type HashtagQuery = z.output<typeof hashtagQuerySchema>;

export const hashtagUsageSchema = z.object({
  hashtag: z.string(),
  itemCount: z.int(),
});
export type HashtagUsage = z.output<typeof hashtagUsageSchema>;

export const blockedRangeSchema = z.object({
  id: idSchema,
  itemId: idSchema,
  start: instantSchema,
  /** Exclusive. */
  end: instantSchema,
  startDate: z.string(),
  /** Inclusive. */
  endDate: z.string(),
});
export type BlockedRange = z.output<typeof blockedRangeSchema>;

/** A list row. */
export const itemSummarySchema = z.object({
  id: idSchema,
  ownerGroupId: idSchema,
  name: z.string(),
  author: z.string().nullable(),
  photoUrl: z.string().nullable(),
  thumbnailUrl: z.string().nullable(),
  stock: z.int(),
  /** Units that are free at this instant; 0 while blocked. */
  availableQty: z.int(),
  price: z.int().nullable(),
  currency: z.string().nullable(),
  likeCount: z.int(),
});
export type ItemSummary = z.output<typeof itemSummarySchema>;

export const favouriteItemSchema = itemSummarySchema.extend({
  /** A group of the caller's that lists the item. */
  groupId: idSchema,
});
export type FavouriteItem = z.output<typeof favouriteItemSchema>;

export const itemSchema = itemSummarySchema.extend({
  description: z.string(),
  hashtags: z.array(z.string()),
  isbn: z.string().nullable(),
  publisher: z.string().nullable(),
  maxDays: z.int(),
  graceBefore: z.int(),
  graceAfter: z.int(),
  hourly: z.boolean(),
  allowNonMembers: z.boolean(),
  userReturn: z.boolean().nullable(),
  /** userReturn, or the owner group's userReturnDefault. */
  effectiveUserReturn: z.boolean(),
  /** The owner group's time zone, and the current date in it. */
  timeZone: z.string(),
  today: z.string(),
  qrCode: z.string(),
  createdAt: instantSchema,
  /** Null for callers outside the owner group. */
  createdBy: idSchema.nullable(),
  archivedAt: instantSchema.nullable(),
  /** The owner first. Owner admins see every group, members their own, and non-members none. */
  groupIds: z.array(idSchema),
  groups: z.array(
    z.object({id: idSchema, name: z.string(), folderId: idSchema.nullable()}),
  ),
  /** Those that have not ended, by start. */
  blockedRanges: z.array(blockedRangeSchema),
  isLiked: z.boolean(),
  canEdit: z.boolean(),
});
export type Item = z.output<typeof itemSchema>;
