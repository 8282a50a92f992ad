import { searchTimezones } from './timezones';

test.each([
  ['Wien', 'Europe/Vienna'],
  ['Vienna', 'Europe/Vienna'],
  ['Zürich', 'Europe/Zurich'],
  ['zuerich', 'Europe/Zurich'],
  ['Prag', 'Europe/Prague'],
  ['Warschau', 'Europe/Warsaw'],
  ['Kopenhagen', 'Europe/Copenhagen'],
  ['buenos aires', 'America/Argentina/Buenos_Aires'],
])('finds "%s" as %s', (searchText, expectedTimezone) => {
  expect(searchTimezones(searchText, 'Europe/Berlin', 'de')).toEqual([expectedTimezone]);
});

test('lists the selected zone first', () => {
  expect(searchTimezones('', 'Africa/Windhoek', 'de').slice(0, 2)).toEqual([
    'Africa/Windhoek',
    'Europe/Amsterdam',
  ]);
});

test("sorts the cities by their names in the user's language", () => {
  expect(searchTimezones('', 'Europe/Berlin', 'de').slice(-5)).toEqual([
    'Europe/Warsaw',
    'Europe/Vienna',
    'Europe/Volgograd',
    'Europe/Zagreb',
    'Europe/Zurich',
  ]);
});
