import { DEFAULT_ALERT_SETTINGS } from '@trail-camera/contract/alerts';
import { applyGroupSelection, findUnmatchedSpecies } from './speciesSelection';

test.each([
  ['adds the group of a picked species', [], ['hare'], ['hare', 'lagomorph']],
  ['adds nothing for a species without a group', [], ['fox'], ['fox']],
  ['lets the user remove the group', ['hare', 'lagomorph'], ['hare'], ['hare']],
  ['does not restore a removed group for another species', ['hare'], ['hare', 'fox'], ['hare', 'fox']],
  ['removes the group with its last species', ['hare', 'lagomorph'], ['lagomorph'], []],
  [
    'keeps a group that another species needs',
    ['hare', 'rabbit', 'lagomorph'],
    ['rabbit', 'lagomorph'],
    ['rabbit', 'lagomorph'],
  ],
  ['keeps a group picked by itself', ['bird'], ['bird', 'fox'], ['bird', 'fox']],
])('the selection %s', (_title, previousCodes, nextCodes, expectedCodes) => {
  expect(applyGroupSelection(previousCodes, nextCodes)).toEqual(expectedCodes);
});

test.each([
  [['fox'], ['wild_boar']],
  [['wild_boar'], []],
  [[], []],
])('with a push rule for %j, the unmatched "always alert" species are %j', (speciesCodes, expectedCodes) => {
  const { push, prefs } = DEFAULT_ALERT_SETTINGS;

  const unmatchedCodes = findUnmatchedSpecies({
    ...DEFAULT_ALERT_SETTINGS,
    push: { ...push, speciesCodes },
    prefs: { ...prefs, alwaysAlertSpeciesCodes: ['wild_boar'] },
  });

  expect(unmatchedCodes).toEqual(expectedCodes);
});
