import fc from 'fast-check';
import { deviceIdSchema, formatDeviceId } from './devices';

const deviceIdArbitrary = fc.stringMatching(/^[A-Z0-9]{12}$/);

test.each(['TC4GK7M2XQ9D', 'tc4g-k7m2-xq9d', ' TC4G K7M2\u00a0XQ9D\n', 'TC4G–K7M2—XQ9D'])(
  'reads %j as a device id',
  (text) => {
    expect(deviceIdSchema.parse(text)).toBe('TC4GK7M2XQ9D');
  },
);

test.each(['', 'TC4GK7M2XQ9', 'TC4GK7M2XQ9DD', 'TC4GK7M2XQ9Ä', 'TC4GK7M2XQß', 'TC4G_K7M2_XQ9D'])(
  'refuses %j as a device id',
  (text) => {
    expect(deviceIdSchema.safeParse(text).success).toBe(false);
  },
);

test('formats a device id in groups of four', () => {
  expect(formatDeviceId('TC4GK7M2XQ9D')).toBe('TC4G-K7M2-XQ9D');
});

test('reads every formatted device id back, also in lower case', () => {
  fc.assert(
    fc.property(deviceIdArbitrary, (deviceId) => {
      expect(deviceIdSchema.parse(formatDeviceId(deviceId).toLowerCase())).toBe(deviceId);
    }),
  );
});
