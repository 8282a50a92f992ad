import { mkdir, readdir } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { buildPreview } from '../browser/buildPreview';
import { closeBrowser } from '../browser/chromium';
import { createTemplateDatabase, dropTestDatabases } from '../server/testDatabases';
import { createContactSheets } from './contactSheets';
import { PASSES, runScenario } from './runScenario';
import type { Scenario } from './scenario';

const USAGE =
  'usage: npm run capture:screenshots -- DIR [--group FILE]... [--scenario EXPORT]... [--language en|de]';
const SCENARIO_DIRECTORY = path.join(__dirname, 'scenarios');

const { values: options, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    group: { type: 'string', multiple: true },
    scenario: { type: 'string', multiple: true },
    language: { type: 'string' },
  },
});

async function captureGroup(groupName: string, outputDirectory: string) {
  const scenarioModule: Record<string, Scenario> = await import(
    path.join(SCENARIO_DIRECTORY, `${groupName}.ts`)
  );
  const scenarios = Object.entries(scenarioModule.default ?? scenarioModule).filter(
    ([name]) => options.scenario?.includes(name) ?? true,
  );
  for (const pass of PASSES.filter(({ language }) => language === (options.language ?? language))) {
    for (const [name, scenario] of scenarios) {
      const problems = await runScenario(scenario, pass, outputDirectory, groupName);
      console.log([`${groupName} ${name} (${pass.language})`, ...problems].join('\n  '));
      if (problems.length > 0) {
        process.exitCode = 1;
      }
    }
    for (const theme of pass.themes) {
      await createContactSheets(outputDirectory, groupName, `${pass.language}-${theme}`, pass.viewport.width);
    }
  }
}

async function captureScreenshots(outputDirectory: string) {
  const groupNames =
    options.group ?? (await readdir(SCENARIO_DIRECTORY)).map((name) => path.parse(name).name);
  await mkdir(outputDirectory, { recursive: true });
  await buildPreview({ isDevelopment: true });
  await createTemplateDatabase();
  try {
    for (const groupName of groupNames) {
      await captureGroup(groupName, outputDirectory);
    }
  } finally {
    await closeBrowser();
    await dropTestDatabases();
  }
}

if (positionals.length === 1) {
  void captureScreenshots(path.resolve(positionals[0]));
} else {
  console.error(USAGE);
  process.exitCode = 2;
}
