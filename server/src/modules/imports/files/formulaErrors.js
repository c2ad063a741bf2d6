/** A formula without a saved value, as scripts write it. With t="str", an empty value is its result. */
const UNCALCULATED_CELL_PATTERN =
  /<c (r="\w+")(?![^<>]* t="str")[^<>]*><f\b[^<>]*(?:\/>|>[^<]*<\/f>)(?:<v ?\/>|<v><\/v>)?<\/c>/g;

/** Retypes error cells such as #N/A, and uncalculated formulas, as text, because the reader would return them as empty. */
export function retypeErrorCells(sheetXml) {
  return sheetXml
    .replace(UNCALCULATED_CELL_PATTERN, '<c $1 t="e"><v>#UNCALCULATED!</v></c>')
    .replaceAll(' t="e"', ' t="str"');
}
