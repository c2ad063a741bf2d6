/** Apostrophes before a formula character are escaped too, so that `=x` and `'=x` stay distinct. */
const FORMULA_PATTERN = /^'*[=+\-@\t\r＝＋－＠]/;

/** Prefixes an apostrophe to text that a spreadsheet would evaluate. */
export function escapeFormula(text: string): string {
  return FORMULA_PATTERN.test(text) ? `'${text}` : text;
}

/** The inverse of escapeFormula. */
export function unescapeFormula(text: string): string {
  return text.startsWith("'") && FORMULA_PATTERN.test(text)
    ? text.slice(1)
    : text;
}

/** Removes the `="…"`, `[…]` or leading apostrophe that makes a spreadsheet keep digits as text. */
export function unwrapTextLiteral(text: string): string {
  return text.replace(/^="(.*)"$|^\[(.*)\]$|^'/, '$1$2');
}

/** Matches the text that a spreadsheet saves in place of a failed formula. The workbook reader adds #UNCALCULATED!. */
export function isFormulaError(text: string): boolean {
  return /^#(N\/A|NAME\?|(REF|VALUE|DIV\/0|NUM|NULL|SPILL|CALC|ERROR|UNCALCULATED)!)$/.test(
    text,
  );
}
