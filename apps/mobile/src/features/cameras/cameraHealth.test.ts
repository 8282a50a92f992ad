import { buildCamera } from '@trail-camera/test/app/factories';
import fc from 'fast-check';
import { getCameraWarnings, groupCameras } from './cameraHealth';

test.each([
  [{}, []],
  [{ batteryPct: 21 }, []],
  [{ batteryPct: 20 }, ['lowBattery']],
  [{ batteryPct: 0 }, ['lowBattery']],
  [{ sdUsedMb: 899, sdTotalMb: 1000 }, []],
  [{ sdUsedMb: 900, sdTotalMb: 1000 }, ['cardFull']],
  [{ sdUsedMb: 0, sdTotalMb: 0 }, []],
  [{ sdUsedMb: 900 }, []],
  [{ status: 'silent' as const, batteryPct: 3 }, ['silent', 'lowBattery']],
])('%j warns of %j at a threshold of 20', (values, expectedWarnings) => {
  expect(getCameraWarnings(buildCamera(values), 20)).toEqual(expectedWarnings);
});

test('cameras that need attention come first, the silent ones leading', () => {
  const cameras = [
    buildCamera({ name: 'Healthy' }),
    buildCamera({ name: 'Low', batteryPct: 5 }),
    buildCamera({ name: 'Silent', status: 'silent' }),
  ];

  expect(groupCameras(cameras, 20)).toMatchObject([
    { name: 'attention', cameras: [{ name: 'Silent' }, { name: 'Low' }] },
    { name: 'online', cameras: [{ name: 'Healthy' }] },
  ]);
});

test('every camera is in exactly one group', () => {
  const cameraArbitrary = fc
    .record({
      status: fc.constantFrom('waiting', 'online', 'silent', null),
      batteryPct: fc.option(fc.nat(100)),
      sdUsedMb: fc.option(fc.nat(10)),
      sdTotalMb: fc.option(fc.nat(10)),
    })
    .map(buildCamera);

  fc.assert(
    fc.property(cameraArbitrary, (camera) => {
      expect(groupCameras([camera], 20).flatMap((group) => group.cameras)).toEqual([camera]);
    }),
  );
});
