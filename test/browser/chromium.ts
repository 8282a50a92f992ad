import { type Browser, chromium } from 'playwright-core';
import which from 'which';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

let browser: Promise<Browser> | undefined;

function findExecutable() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    EXECUTABLE_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    throw new Error(
      `none of ${EXECUTABLE_NAMES.join(', ')} is on PATH; install Chromium or set CHROMIUM_PATH`,
    );
  }
  return executablePath;
}

/** Launches Chromium on first use. */
export function getBrowser() {
  browser ??= chromium.launch({
    executablePath: findExecutable(),
    // The map needs WebGL, which a machine without a GPU has only through SwiftShader.
    args: ['--enable-unsafe-swiftshader', '--disable-quic'],
  });
  return browser;
}

export async function closeBrowser() {
  await (await browser)?.close();
  browser = undefined;
}
