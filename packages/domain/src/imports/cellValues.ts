import type * as z from 'zod';
import {classifyIssue} from '../common/fieldErrors';
import {normalizeSearchText} from '../common/text';
import type {ImportField} from './fields';
import {isFormulaError, unwrapTextLiteral} from './formulas';
import {parseDecimal} from './numbers';
import {
  createParseFailure,
  type ParseFailure,
  type ParseResult,
} from './parseResult';

// Spreadsheets save TRUE and FALSE in their interface language. `x` is absent: it means yes in Europe and no in Japan.
const TRUE_WORDS = new Set(
  'true t yes y on 1 1.0 ✓ ✔ はい 可 あり 有 ○ 〇 ◯ ja wahr oui vrai sí verdadero vero waar'.split(
    ' ',
  ),
);
const FALSE_WORDS = new Set(
  'false f no n off 0 0.0 いいえ 不可 なし 無 × ✕ nein falsch non faux falso nee onwaar'.split(
    ' ',
  ),
);

/** Units that count single pieces. `2 boxes` and `2 dozen` stay errors. */
const COUNT_UNIT_PATTERN =
  /([\d０-９])\s?(pcs?\.?|pieces?|units?|cop(y|ies)|[個台冊本枚点脚])$/i;
const DAY_UNIT_PATTERN = /([\d０-９])\s?(days?|日間?)$/i;

const MAX_QUOTED_LENGTH = 40;

export function parseBooleanCell(text: string): ParseResult<boolean> {
  const word = normalizeSearchText(text);
  if (TRUE_WORDS.has(word) || FALSE_WORDS.has(word)) {
    return {value: TRUE_WORDS.has(word)};
  }
  const value = text.slice(0, MAX_QUOTED_LENGTH);
  return createParseFailure(
    'invalid_boolean',
    `"${value}" is not one of true, false, yes, no, 1 and 0`,
    {value},
  );
}

function parseIntegerCell(text: string): ParseResult<number> {
  const result = parseDecimal(text, 0);
  return result.error?.code === 'too_many_decimals'
    ? createParseFailure('invalid_integer', `"${text}" is not an integer`)
    : result;
}

export function parseQuantityCell(text: string): ParseResult<number> {
  return parseIntegerCell(
    unwrapTextLiteral(text).replace(COUNT_UNIT_PATTERN, '$1'),
  );
}

export function parseDayCountCell(text: string): ParseResult<number> {
  return parseIntegerCell(
    unwrapTextLiteral(text).replace(DAY_UNIT_PATTERN, '$1'),
  );
}

export function checkFormulaError(text: string): ParseFailure | undefined {
  return isFormulaError(text)
    ? createParseFailure(
        'formula_error',
        `The cell holds the formula error ${text}`,
        {value: text},
      )
    : undefined;
}

/** Matches text that stands for a missing value. */
export function isPlaceholder(text: string): boolean {
  return /^([-–—―－ー]{1,3}|n\/a|なし|無し)$/i.test(text);
}

/** Applies the rules that the field has in forms and in the JSON API. */
export function validateCellValue<Value>(
  field: ImportField,
  schema: z.ZodType<Value>,
  input: unknown,
): ParseResult<Value> {
  const result = schema.safeParse(input);
  if (result.success) {
    return {value: result.data};
  }
  const issue = result.error.issues[0] as z.core.$ZodIssue;
  return {
    error: {...classifyIssue(issue), message: `${field}: ${issue.message}`},
  };
}
