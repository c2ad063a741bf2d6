export const FOLDER_PATH_SEPARATOR = '/';

/** Splits `Cameras / Lenses/` into trimmed, non-empty folder names. */
export function splitFolderPath(path: string): string[] {
  return path
    .split(FOLDER_PATH_SEPARATOR)
    .map(name => name.trim())
    .filter(name => name !== '');
}
