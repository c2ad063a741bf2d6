import * as z from 'zod';
import {
  codeSchema,
  createTextSchema,
  idSchema,
  localeSchema,
} from '../common/fieldSchemas';
import {DEFAULT_LOCALE} from '../common/locales';
import {parseScannedCode} from './scannedCodes';
import {
  countCells,
  LABEL_STOCKS,
  MAX_CARDS_PER_DOCUMENT,
  MAX_LABEL_COPIES,
  MAX_LABELS_PER_DOCUMENT,
  PAPER_SIZES,
} from './sheets';

export const cardLabelSchema = createTextSchema(1, 80);

export const cardInputSchema = z.object({cardLabel: cardLabelSchema});
export type CardInput = z.output<typeof cardInputSchema>;

export const cardSchema = z.object({
  /** The membership id. */
  id: idSchema,
  cardLabel: z.string(),
  /** The printed code. */
  cardToken: z.string(),
  /** The link in the card's QR code. */
  url: z.string(),
});
export type Card = z.output<typeof cardSchema>;

export const cardSignInSchema = z.object({cardToken: codeSchema});

/** Accepts an invitation's link or its code, and outputs the token. */
export const typedInvitationSchema = z.object({
  token: createTextSchema(1, 500).transform((text, context) => {
    const scanned = parseScannedCode(text);
    if (scanned.kind === 'invitation' || scanned.kind === 'token') {
      return scanned.code;
    }
    context.addIssue({
      code: 'custom',
      message: 'token must be an invitation link or a 16-character code',
      params: {code: 'invalid_invitation_format'},
    });
    return z.NEVER;
  }),
});

const sheetOptionsSchema = z.object({
  paperSize: z.enum(PAPER_SIZES).default('a4'),
  locale: localeSchema.default(DEFAULT_LOCALE),
});

/** With neither itemIds nor folderId, every item of the group is printed. */
export const labelSheetRequestSchema = sheetOptionsSchema
  .extend({
    itemIds: z.array(idSchema).min(1).max(MAX_LABELS_PER_DOCUMENT).optional(),
    folderId: idSchema.optional(),
    /** Labels per item. */
    copyCount: z.int().min(1).max(MAX_LABEL_COPIES).default(1),
    /** Replaces copyCount with each item's stock, up to MAX_LABEL_COPIES. */
    isPerUnit: z.boolean().default(false),
    /** The first unused label of the first sheet, counted in row-major order from 1. */
    startPosition: z.int().min(1).default(1),
    /** Selects one document, from 1, of a selection that exceeds MAX_LABELS_PER_DOCUMENT. */
    partNumber: z.int32().min(1).optional(),
  })
  .superRefine((request, context) => {
    const maximum = countCells(LABEL_STOCKS[request.paperSize]);
    if (request.startPosition > maximum) {
      context.addIssue({
        code: 'too_big',
        origin: 'number',
        maximum,
        path: ['startPosition'],
        message: `startPosition ${request.startPosition} exceeds ${maximum} for paperSize ${request.paperSize}`,
      });
    }
    if (request.itemIds && request.folderId) {
      context.addIssue({
        code: 'custom',
        path: ['folderId'],
        message: 'itemIds and folderId are mutually exclusive',
      });
    }
  });
export type LabelSheetRequest = z.output<typeof labelSheetRequestSchema>;

/** Without membershipIds, every active card of the group is printed. */
export const cardSheetRequestSchema = sheetOptionsSchema.extend({
  membershipIds: z
    .array(idSchema)
    .min(1)
    .max(MAX_CARDS_PER_DOCUMENT)
    .optional(),
});
export type CardSheetRequest = z.output<typeof cardSheetRequestSchema>;
