import {existsSync} from 'node:fs';
import {delimiter, join} from 'node:path';
import {ConfigError} from '../server/src/core/config';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function findChromium(): string {
  const directories = (process.env.PATH ?? '').split(delimiter);
  const path =
    process.env.CHROMIUM_PATH ||
    EXECUTABLE_NAMES.flatMap(name =>
      directories.map(directory => join(directory, name)),
    ).find(existsSync);
  if (!path) {
    throw new ConfigError(
      'Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.',
    );
  }
  return path;
}
