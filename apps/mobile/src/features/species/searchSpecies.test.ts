import { SPECIES } from '@trail-camera/contract/species';
import fc from 'fast-check';
import { searchSpecies } from './searchSpecies';

function searchCodes(query, language = 'en') {
  return searchSpecies(query, language).map((species) => species.code);
}

test.each([
  ['boar', 'wild_boar'],
  ['Wildschwein', 'wild_boar'],
  [' SCHWARZWILD ', 'wild_boar'],
  ['sus scrofa', 'wild_boar'],
  ['Gämse', 'chamois'],
  ['gaemse', 'chamois'],
  ['gamse', 'chamois'],
  ['vielfrass', 'wolverine'],
  ['roedeer', 'roe_deer'],
  ['Reh', 'roe_deer'],
])('"%s" finds %s first', (query, expectedCode) => {
  expect(searchCodes(query)[0]).toBe(expectedCode);
});

test('lists names that start with the query before names that contain it', () => {
  expect(searchCodes('hund', 'de')).toEqual(['dog', 'raccoon_dog']);
});

test('finds nothing for an unknown name', () => {
  expect(searchCodes('dragon')).toEqual([]);
});

test('keeps a species in the results while its name is typed', () => {
  const entries = SPECIES.flatMap(({ code, nameEn, nameDe }) =>
    [nameEn, nameDe].map((name) => ({ code, name })),
  );

  fc.assert(
    fc.property(fc.constantFrom(...entries), fc.nat(20), ({ code, name }, length) => {
      expect(searchCodes(name.slice(0, length).toUpperCase())).toContain(code);
    }),
  );
});
