import * as z from 'zod';
import {LOCALES} from './locales';
import {CURRENCIES} from './money';
import {isStorableText, normalizeCode} from './text';

/** Lower-cased so that identifiers compare equal in JavaScript as they do in PostgreSQL. */
export const idSchema = z.guid().toLowerCase();
export const idParamsSchema = z.object({id: idSchema});

/** A calendar date, YYYY-MM-DD, in the years 1970 to 2999. */
export const dateSchema = z.iso
  .date({abort: true})
  .refine(date => date >= '1970' && date < '3000', {
    message: 'year must be between 1970 and 2999',
    abort: true,
  });

/** A UTC instant in ISO 8601 format. */
export const instantSchema = z.iso.datetime();

export const localeSchema = z.enum(LOCALES);

/** Trimmed text of minLength to maxLength characters. */
export function createTextSchema(
  minLength: number,
  maxLength: number,
): z.ZodString {
  return z
    .string()
    .trim()
    .min(minLength)
    .max(maxLength)
    .refine(isStorableText, {
      message: 'text contains a NUL character or an unpaired surrogate',
      params: {code: 'invalid_characters'},
    });
}

/** A scanned or typed item, card or invitation code. */
export const codeSchema = createTextSchema(1, 100).overwrite(normalizeCode);

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', {timeZone}).format(0);
    // Intl also accepts offsets and abbreviations such as JST, which are not IANA identifiers.
    return /^(UTC|GMT|[a-z].{3,})$/i.test(timeZone);
  } catch {
    return false;
  }
}

export const timeZoneSchema = z
  .string()
  .max(64)
  .refine(isTimeZone, {
    message: 'timeZone must be an IANA time zone identifier',
    params: {code: 'invalid_time_zone'},
  });

export const currencySchema = z
  .string()
  .refine(currency => CURRENCIES.includes(currency), {
    message: 'currency must be an upper-case ISO 4217 code',
    params: {code: 'invalid_currency'},
  });
