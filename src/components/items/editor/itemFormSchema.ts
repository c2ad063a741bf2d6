import {
  DEFAULT_ITEM_SETTINGS,
  formatMajorUnits,
  itemSettingsSchema,
  itemUpdateSchema,
  parseMoney,
  classifyIssue,
  type Item,
  type ItemUpdate,
} from '@lendcrate/domain';
import type {Control, UseFormReturn} from 'react-hook-form';
import * as z from 'zod';

const settings = itemSettingsSchema.shape;

const integerTextSchema = z
  .string()
  .trim()
  .min(1)
  .transform(text => {
    const digits = text.normalize('NFKC');
    return /^-?\d+$/.test(digits) ? Number(digits) : NaN;
  });

const graceDaysTextSchema = z
  .string()
  .transform(text => text.trim() || '0')
  .pipe(integerTextSchema);

// One text field holds the whole array, so an element's issue is reported without its index.
const hashtagsTextSchema = z.string().transform((text, context) => {
  const {data = [], error} = settings.hashtags.safeParse([text]);
  for (const issue of error?.issues ?? []) {
    const {code, details} = classifyIssue(issue);
    context.addIssue({
      code: 'custom',
      message: issue.message,
      params: {
        code: code === 'too_long' ? 'hashtag_too_long' : code,
        ...details,
      },
    });
  }
  return data;
});

function createPriceTextSchema(
  currency: string,
): z.ZodType<number | null, string> {
  return z
    .string()
    .trim()
    .transform((text, context) => {
      if (text === '') {
        return null;
      }
      const {value = null, error} = parseMoney(text, currency);
      if (error) {
        context.addIssue({
          code: 'custom',
          message: error.message,
          params: {code: error.code, ...error.details},
        });
      }
      return value;
    })
    .pipe(settings.price);
}

const currencyIndependentSchema = itemUpdateSchema
  .omit({price: true, currency: true, confirmConflicts: true})
  .required()
  .extend({
    hashtags: hashtagsTextSchema,
    stock: integerTextSchema.pipe(settings.stock),
    maxDays: integerTextSchema.pipe(settings.maxDays),
    graceBefore: graceDaysTextSchema.pipe(settings.graceBefore),
    graceAfter: graceDaysTextSchema.pipe(settings.graceAfter),
  });

export type ItemFormValues = z.input<typeof currencyIndependentSchema> & {
  price: string;
};
export type ItemFormOutput = z.output<typeof currencyIndependentSchema> & {
  price: number | null;
};
export type ItemForm = UseFormReturn<ItemFormValues, unknown, ItemFormOutput>;
export type ItemFormControl = Control<ItemFormValues, unknown, ItemFormOutput>;

/** Converts the editor's text to values, then applies the API's own field rules. */
export function createItemFormSchema(
  currency: string,
): z.ZodType<ItemFormOutput, ItemFormValues> {
  return currencyIndependentSchema.extend({
    price: createPriceTextSchema(currency),
  });
}

function getSavedValues(ownerGroupId: string, item?: Item): ItemFormOutput {
  const source = item ?? {...DEFAULT_ITEM_SETTINGS, name: ''};
  const savedSettings = Object.fromEntries(
    itemSettingsSchema.keyof().options.map(field => [field, source[field]]),
  ) as z.output<typeof itemSettingsSchema>;
  return {
    ...savedSettings,
    photoUrl: item?.photoUrl ?? null,
    groupIds: item?.groupIds ?? [ownerGroupId],
    folderId:
      item?.groups.find(({id}) => id === ownerGroupId)?.folderId ?? null,
    blockedRanges:
      item?.blockedRanges.map(({startDate, endDate}) => ({
        startDate,
        endDate,
      })) ?? [],
  };
}

/** The editor's initial values; those of a new item when item is undefined. */
export function buildItemFormValues(
  ownerGroup: {id: string; currency: string},
  item?: Item,
): ItemFormValues {
  const saved = getSavedValues(ownerGroup.id, item);
  return {
    ...saved,
    hashtags: saved.hashtags.map(hashtag => `${hashtag} `).join(''),
    isbn: saved.isbn ?? '',
    author: saved.author ?? '',
    publisher: saved.publisher ?? '',
    stock: String(saved.stock),
    maxDays: String(saved.maxDays),
    graceBefore: String(saved.graceBefore),
    graceAfter: String(saved.graceAfter),
    price:
      saved.price === null
        ? ''
        : formatMajorUnits(saved.price, ownerGroup.currency),
  };
}

/** Sending only these keeps another admin's concurrent change to a different field. */
export function selectChangedFields(
  item: Item,
  output: ItemFormOutput,
): ItemUpdate {
  const saved = getSavedValues(item.ownerGroupId, item);
  return Object.fromEntries(
    Object.entries(output).filter(
      ([field, value]) =>
        JSON.stringify(value) !==
        JSON.stringify(saved[field as keyof ItemFormOutput]),
    ),
  );
}
