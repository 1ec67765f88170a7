import { existsSync } from 'node:fs';
import path from 'node:path';

// The headless shell, where installed, uses less CPU than the full browser.
const EXECUTABLE_NAMES = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];

export function findChromium() {
  const directories = process.env.PATH?.split(path.delimiter) ?? [];
  const found =
    process.env.CHROMIUM_PATH ||
    EXECUTABLE_NAMES.flatMap((name) =>
      directories.map((directory) => path.join(directory, name)),
    ).find(existsSync);
  if (!found) throw new Error('Chromium is not on PATH: install it, or set CHROMIUM_PATH.');
  return found;
}
