import path from 'node:path';
import { resources } from '@trail-camera/mobile/src/i18n/resources';
import { createInstance } from 'i18next';
import type { Page } from 'playwright-core';
import { openPhone } from '../browser/phone';
import { createPreviewServer } from '../browser/previewServer';
import { runCleanups } from '../server/cleanup';
import { createDemoAccount } from './demoAccount';
import type { Scenario } from './scenario';

export const PASSES = [
  { language: 'en', locale: 'en-GB', viewport: { width: 390, height: 844 }, themes: ['dark', 'light'] },
  { language: 'de', locale: 'de-DE', viewport: { width: 360, height: 640 }, themes: ['light'] },
] as const;

type Pass = (typeof PASSES)[number];

const TRANSITION_DURATION_MS = 450;

// Chromium's own notes on a refused request and on software WebGL; neither comes from the app.
const BROWSER_MESSAGE_PATTERN =
  /^Failed to load resource|^WebSocket connection to|GL Driver Message|software WebGL/;

async function captureThemes(page: Page, { language, themes }: Pass, filePathPrefix: string) {
  for (const colorScheme of themes) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(TRANSITION_DURATION_MS);
    await page.screenshot({ path: `${filePathPrefix}.${language}-${colorScheme}.png` });
  }
}

function recordConsoleProblems(page: Page, problems: Set<string>) {
  page.on('pageerror', (error) => problems.add(`uncaught: ${error.message}`));
  page.on('console', (message) => {
    if (['warning', 'error'].includes(message.type()) && !BROWSER_MESSAGE_PATTERN.test(message.text())) {
      problems.add(`console: ${message.text().slice(0, 400)}`);
    }
  });
}

/** Runs `scenario` once and returns its console warnings and its failure, if any. */
export async function runScenario(
  scenario: Scenario,
  pass: Pass,
  outputDirectory: string,
  groupName: string,
) {
  const { language, locale, viewport } = pass;
  const problems = new Set<string>();
  let currentPage: Page | undefined;
  try {
    const server = await createPreviewServer();
    await scenario({
      server,
      language,
      t: await createInstance().init({ lng: language, resources, interpolation: { escapeValue: false } }),
      seedDemo: (pictureCount) => createDemoAccount(server, pictureCount),
      openPhone: ({ prepare, ...options } = {}) =>
        openPhone(server, {
          locale,
          viewport,
          deviceScaleFactor: 2,
          ...options,
          prepare: (page) => {
            currentPage = page;
            recordConsoleProblems(page, problems);
            return prepare?.(page);
          },
        }),
      capture: (page, stateName) =>
        captureThemes(page, pass, path.join(outputDirectory, `${groupName}-${stateName}`)),
    });
  } catch (error) {
    problems.add(`failed: ${error.stack}`);
    await currentPage?.screenshot({
      path: path.join(outputDirectory, `failure-${groupName}-${scenario.name}.png`),
    });
  } finally {
    await runCleanups();
  }
  return [...problems];
}
