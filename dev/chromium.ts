import { existsSync } from 'node:fs';
import path from 'node:path';
import type { LaunchOptions } from '@playwright/test';

const COMMAND_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Uses the installed browser: CHROMIUM_PATH, or the first of COMMAND_NAMES on PATH. */
export function getChromiumLaunchOptions(): LaunchOptions {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const candidates = COMMAND_NAMES.flatMap(name =>
    directories.map(directory => path.join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath) {
    throw new Error(`None of ${COMMAND_NAMES.join(', ')} is on PATH, and CHROMIUM_PATH is not set`);
  }
  return {
    executablePath,
    args: ['--disable-background-networking', '--disable-quic', '--font-render-hinting=none'],
  };
}
