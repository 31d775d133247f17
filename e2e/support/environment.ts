import { existsSync } from 'node:fs';
import path from 'node:path';

const PATH: string = process.env.PATH ?? '';

export const API_PORT = Number(process.env.E2E_API_PORT ?? 8790);
export const APP_PORT = Number(process.env.E2E_APP_PORT ?? 8791);

/** Setting `E2E_API_URL` or `E2E_APP_URL` tests a server that is already running. */
export const API_URL = process.env.E2E_API_URL ?? `http://127.0.0.1:${API_PORT}`;
export const APP_URL = process.env.E2E_APP_URL ?? `http://localhost:${APP_PORT}`;

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];

export function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    PATH.split(path.delimiter)
      .flatMap((directory) => CHROMIUM_NAMES.map((name) => path.join(directory, name)))
      .find(existsSync);
  if (!executablePath) {
    throw new Error('Chromium is not on PATH. Set CHROMIUM_PATH to its executable.');
  }
  return executablePath;
}
