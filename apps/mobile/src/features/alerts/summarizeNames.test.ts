import { summarizeNames } from './summarizeNames';

test.each([
  [[], ''],
  [['Wild boar', 'Fox'], 'Wild boar, Fox'],
  [['Wild boar', 'Fox', 'Badger'], 'Wild boar +2'],
  [['Meadow behind the old mill'], 'Meadow behind the old mill'],
])('summarizes %j as "%s"', (names, expectedSummary) => {
  expect(summarizeNames(names)).toBe(expectedSummary);
});
