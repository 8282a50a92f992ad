import fc from 'fast-check';
import { mergeReports } from './statusValues';

const valueArbitrary = fc.option(fc.nat(5));
const reportArbitrary = fc.record({
  reportedAt: fc.date({ noInvalidDate: true }),
  values: fc.record({
    batteryPct: valueArbitrary,
    signalBars: valueArbitrary,
    sdUsedMb: valueArbitrary,
    sdTotalMb: valueArbitrary,
  }),
});

test('two reports merge to the same result in either order', () => {
  fc.assert(
    fc.property(reportArbitrary, reportArbitrary, (first, second) => {
      fc.pre(first.reportedAt.getTime() !== second.reportedAt.getTime());
      expect(mergeReports(first, second)).toEqual(mergeReports(second, first));
    }),
  );
});
