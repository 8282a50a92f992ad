import fc from 'fast-check';
import { formatCoordinates, parseCoordinates } from './coordinates';

const coordinatesArbitrary = fc.record({
  lat: fc.integer({ min: -9_000_000, max: 9_000_000 }).map((value) => value / 1e5),
  lng: fc.integer({ min: -18_000_000, max: 18_000_000 }).map((value) => value / 1e5),
});

test.each([
  '50.62, 9.31',
  '  50.62   9.31\n',
  '50.62,9.31',
  '(50.6200000, 9.3100000)',
  '50,62 9,31',
  '50,62, 9,31',
  '50,62; 9,31',
  '50,62,9,31',
  '50,62000° N, 9,31000° O',
  '50.62n 9.31e',
  `50°37'12.0"N 9°18'36.0"E`,
  '50° 37′ 12″ N, 9° 18′ 36″ O',
  'N 50° 37.200 E 009° 18.600',
  `N50°37,2' E9°18,6'`,
  'geo:50.62,9.31?z=14',
  'https://maps.example.com/@50.62,9.31,15z',
  'https://maps.example.com/?ll=50.62%2C9.31&q=Pin',
  'https://maps.example.com/place/Pin/@51.0,10.0,8z/data=!3d50.62!4d9.31',
])('reads %j', (text) => {
  expect(parseCoordinates(text)).toEqual({ lat: expect.closeTo(50.62, 6), lng: expect.closeTo(9.31, 6) });
});

test.each(['-22.5, -17.25', '−22,5 −17,25', `22°30'S 17°15'W`])('reads %j as south and west', (text) => {
  expect(parseCoordinates(text)).toEqual({ lat: -22.5, lng: -17.25 });
});

test.each([
  '',
  'Forest edge',
  '50.62',
  '50,62',
  '91, 9',
  '50, 181',
  '50.62, 9.31, 400',
  `50°61'N 9°18'E`,
  '9.31E 50.62N',
])('refuses %j', (text) => {
  expect(parseCoordinates(text)).toBeUndefined();
});

test('reads back any formatted coordinates', () => {
  fc.assert(
    fc.property(coordinatesArbitrary, (coordinates) => {
      expect(parseCoordinates(formatCoordinates(coordinates))).toEqual(coordinates);
    }),
  );
});

test('reads any coordinates the same with decimal commas', () => {
  fc.assert(
    fc.property(coordinatesArbitrary, (coordinates) => {
      expect(parseCoordinates(formatCoordinates(coordinates).replaceAll('.', ','))).toEqual(coordinates);
    }),
  );
});
