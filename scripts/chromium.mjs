import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Playwright's launch options for the Chromium in CHROME_PATH or on PATH. */
export function chromiumOptions() {
  const onPath = process.env.PATH.split(delimiter).flatMap((folder) => NAMES.map((name) => join(folder, name)));
  const executablePath = process.env.CHROME_PATH ?? onPath.find(existsSync);
  if (!executablePath) throw new Error('No Chromium found. Install it, or set CHROME_PATH.');
  return { executablePath, args: ['--disable-quic'] };
}
