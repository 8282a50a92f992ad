import { getSpeciesName, SPECIES, speciesCodeSchema } from './species';

test('lists more than 30 species with a taxon id', () => {
  expect(SPECIES.filter((species) => species.taxonId !== null).length).toBeGreaterThan(30);
});

test('lists every group that a species refers to', () => {
  const groupCodes = SPECIES.map((species) => species.groupCode).filter(Boolean);

  expect(SPECIES.map((species) => species.code)).toEqual(expect.arrayContaining(groupCodes));
});

test.each([
  ['wild_boar', 'en', 'Wild boar'],
  ['wild_boar', 'de', 'Wildschwein'],
  ['added_later', 'en', 'added_later'],
])('names %s in %s "%s"', (code, language, expectedName) => {
  expect(getSpeciesName(code, language)).toBe(expectedName);
});

test('names the value of an invalid species code', () => {
  expect(() => speciesCodeSchema.parse('dragon')).toThrow(/dragon/);
});
