import { createFakeRecognizer } from './fakeRecognizer';

function recognizeFileName(fileName: string) {
  return createFakeRecognizer().recognizeSpecies({ bytes: Buffer.alloc(0), fileName });
}

test('returns the exact box of a demo picture', async () => {
  expect(await recognizeFileName('badger-night-01.jpg')).toMatchObject([
    { species: 'badger', box: [0.3484, 0.6699, 0.2824, 0.2] },
  ]);
});

test.each([
  ['FOX_0001.JPG', 'fox'],
  ['Boar.jpg', 'wild_boar'],
  ['my deer.png', 'roe_deer'],
  ['Red Deer 2.jpg', 'red_deer'],
  ['raccoon_dog.jpg', 'raccoon_dog'],
  ['IMG_0001.JPG', 'unknown'],
])('labels the file name %s as %s', async (fileName, species) => {
  expect(await recognizeFileName(fileName)).toMatchObject([{ species }]);
});

test('returns no box for a file name that contains "empty"', async () => {
  expect(await recognizeFileName('empty_0001.jpg')).toEqual([]);
});
