import type { Page } from 'playwright-core';
import type { PhoneOptions } from '../browser/phone';
import type { PreviewServer } from '../browser/previewServer';
import type { DemoAccount } from './demoAccount';

export type ScenarioContext = {
  server: PreviewServer;
  /** Fills the server with the last days of the demo hunting ground. */
  seedDemo(pictureCount?: number): Promise<DemoAccount>;
  /** Opens the app at the size and in the language of the current pass. */
  openPhone(options?: PhoneOptions): Promise<Page>;
  /** Returns the app's text in the current language, by a key such as `common:save`. */
  t(key: string, values?: object): string;
  language: 'en' | 'de';
  /** Saves the page under `stateName`, in each theme of the current pass. */
  capture(page: Page, stateName: string): Promise<void>;
};

/** Drives the app through related states, on a server of its own. A file in `scenarios/` exports several. */
export type Scenario = (context: ScenarioContext) => Promise<void>;
