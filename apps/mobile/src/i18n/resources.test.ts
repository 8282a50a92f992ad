import { resources } from './resources';

/** Returns the `{{placeholders}}` of every text, by key. `count` is optional in a plural form. */
function listPlaceholders(texts: object, keyPrefix = ''): string[] {
  return Object.entries(texts).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [...new Set(value.match(/{{(?!count}}).+?}}/g))].map(
          (placeholder) => `${keyPrefix}${key} ${placeholder}`,
        )
      : listPlaceholders(value, `${keyPrefix}${key}.`),
  );
}

test('every German text has the placeholders of its English text', () => {
  expect(listPlaceholders(resources.de).sort()).toEqual(listPlaceholders(resources.en).sort());
});
