import fc from 'fast-check';
import { toDirectoryName, toSpreadsheetText } from './safeNames';

test.each([
  '=1+1',
  ' @SUM(A1)',
  '-Nord',
  '+49',
  '007',
  '1-2',
  '12.3.',
  '1E5',
  '3 PM',
  '12. Mai',
  'Mai 3',
  'WAHR',
])('marks %j as text', (name) => {
  expect(toSpreadsheetText(name)).toBe(`'${name}`);
});

test.each(['Kanzel 3', 'Mai', '3 Eichen', 'Süd-West', ''])('leaves %j unchanged', (name) => {
  expect(toSpreadsheetText(name)).toBe(name);
});

test.each([
  ['Süd/West: "Eiche"?', 'Süd_West_ _Eiche__'],
  ['..', '__'],
  ['Aux', '_Aux'],
])('turns %j into the directory %j', (name, directoryName) => {
  expect(toDirectoryName(name)).toBe(directoryName);
});

test('any name gives one visible path segment', () => {
  fc.assert(
    fc.property(fc.string({ minLength: 1 }), (name) => /^[^./\\][^/\\]*$/.test(toDirectoryName(name))),
  );
});

test('marks a formula after a comma as text', () => {
  expect(toSpreadsheetText('Oak,=1+1')).toBe("Oak,'=1+1");
});

test('leaves no formula after a comma in a directory name', () => {
  expect(toDirectoryName('Oak,=1+1')).toBe('Oak,_1+1');
});
