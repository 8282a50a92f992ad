import { statusValuesSchema } from '@trail-camera/contract/cameras';
import fc from 'fast-check';
import { normalizeText } from './normalizeText';
import { parseStatus, parseTemperature } from './parseStatus';
import { readHtml } from './readHtml';
import { OTHER_VALUE_PATTERN, STATUS_PATTERNS } from './statusPatterns';

test.each(STATUS_PATTERNS)('the $field pattern matches its example "$example"', ({ pattern, example }) => {
  expect(normalizeText(example)).toMatch(pattern);
});

test.each([
  ['BATTERY : 75 %', 75],
  ['Battery Level=8%', 8],
  ['Batterie: 62,5 %', 63],
  ['Akkustand：40％', 40],
  ['Batteriestatus - 100%', 100],
  ['Bat.: 0%', 0],
  ['> > *Battery:* 20 - 40 %', 30],
  ['Battery:\r\n85%', 85],
  ['Battery: Low (15%)', 15],
  ['Akku: schwach', 10],
  ['Battery:Low CSQ:20', 10],
  ['Low battery warning', 10],
  ['BL=6900,BP=50%,BS=EXT', 50],
  ['Battery: High (95%)', 95],
  ['"battery": "75%"', 75],
  ['Power: 65%', 65],
  ['Batteriefüllstand in %: 70', 70],
  ['Niedriger Batteriestand', 10],
  ['PIR:Low Battery:60%~80%', 70],
  ['Status: Low battery', 10],
  ['Date;Battery;Signal\n06.12.2026;40%;60%', 40],
  ['Signal:Low Battery:OK', null],
  ['IR power: 100%', null],
  ['Signal: 80% Battery: OK', null],
  ['Battery: 8.12V', null],
  ['Battery Days: 71', null],
  ['Battery: 150%', null],
  ['Low battery alarm: on', null],
  ['Combat: 50%', null],
  ['Warn at battery 20%\nBattery: 70%', 70],
  ['Battery -> 75%', 75],
  ['Battery;75%', 75],
  ['Batt.Level:75%', 75],
  ['Batterieanzeige: 75%', 75],
  ['Battery (Alkaline): 75%', 75],
  ['Power Level: 75%', 75],
  ['Signal:4GBattery:75%', 75],
  ['Ext. Battery: 0% Int. Battery: 80%', 80],
  ['Solar battery: 100%', null],
  ['Power: Solar Battery: 80%', 80],
  ['Signal Battery\n60 % 75 %', 75],
  ['Signal|Status\n60%|Low battery', 10],
  ['Signal/Battery: 60%/75%', null],
  ['Alarm: Signal / Battery: 75%', 75],
  ['Battery Level\n6.1V 80%', 80],
  ['Signal\tBattery\n60%\tOK', null],
  ['| Battery | Low |\n| Signal | 80% |', 10],
])('reads the battery in %j as %s', (text, batteryPct) => {
  expect(parseStatus([text])).toMatchObject({ batteryPct });
});

test.each([
  ['CSQ: 0', 0],
  ['+CSQ: 16,99', 3],
  ['Signal(CSQ): 25', 4],
  ['csq=99', null],
  ['CSQ:32', null],
  ['Signalstärke: 50 %', 3],
  ['Signal: 4G 60%', 3],
  ['Empfang: 2 von 5', 2],
  ['Signal strength: 3 bars', 3],
  ['Signal: FULL', 5],
  ['Funksignal: LTE 3/5', 3],
  ['Signal: -85dBm (3/5)', 3],
  ['Signal: Good (80%)', 4],
  ['Signal:\n12:30', null],
  ['Signal:4G', null],
  ['Signal: -85 dBm', null],
  ['Signal: 7/5', null],
  ['CSQ: 20%', 1],
  ['Signal:4Mode:Photo', 4],
  ['Signal:FullTemp:5C', 5],
  ['WiFi Signal: 100%\nCell Signal: 40%', 2],
  ['Signal:\n14 Dec 2026', null],
  ['No signal. 3 pictures are waiting', null],
  ['No signal, 3 pictures are waiting', null],
])('reads the signal in %j as %s', (text, signalBars) => {
  expect(parseStatus([text])).toMatchObject({ signalBars });
});

test.each([
  ['SD: 12/32 GB', 20480, 32768],
  ['SD-Karte: 12,25 GB / 14,75 GB', 2560, 15104],
  ['SD frei: 500 MB von 2 GB', 1548, 2048],
  ['Freier Speicher: 1 GB von 4 GB', 3072, 4096],
  ['Speicherkarte: 59.000 MB / 59.628 MB', 628, 59628],
  ['SD Used: 1GB/4GB', 1024, 4096],
  ['SD card used space: 1GB of 4GB(25%)', 1024, 4096],
  ['SD (used/total): 1G/4G', 1024, 4096],
  ['SD belegt: 1,5 GB von 4 GB', 1536, 4096],
  ['SD: 1 GB von 4 GB belegt', 1024, 4096],
  ['SD: 1GB used / 4GB', 1024, 4096],
  ['SD: 1 GB free of 4 GB', 3072, 4096],
  ['SD: 3 GB free, 1 GB used', 1024, 4096],
  ['SD: 1 GB used / 3 GB free', 1024, 4096],
  ['SD-Karte (belegt): 1 GB / 4 GB', 1024, 4096],
  ['microSD unused: 3GB/4GB', 1024, 4096],
  ['Genutzter Speicher: 1 GB von 4 GB', 1024, 4096],
  ['Used space on SD card: 1 GB of 4 GB', 1024, 4096],
  ['SD: 1GB/4GB in use', 1024, 4096],
  ['SD: 1 GB von 4 GB voll', 1024, 4096],
  ['Data plan remaining: 20MB of 500MB\nSD: 3GB/4GB', 1024, 4096],
  ['SD Total: 4GB Used: 1GB', 1024, 4096],
  ['SD Free: 3GB\nSD Total: 4GB', 1024, 4096],
  ['Data used: 120MB\nSD: 3GB/4GB', 1024, 4096],
  ['SD Free Space: 27 GB', null, null],
  ['SD Free: 5MB\nPhoto size: 12M', null, null],
  ['SD used/free: 1GB/3GB', null, null],
  ['SIM card: 20MB/500MB', null, null],
  ['SD: 40GB/32GB', null, null],
  ['SD: 412/9999', null, null],
  ['SD: 1GB/4GB Used pictures: 20', 3072, 4096],
  ['SD: 1GB/4GB (25% used)', 1024, 4096],
  ['SD: 3GB/4GB (25% used)', 1024, 4096],
  ['SD: 1GB/4GB (75% free)', 1024, 4096],
  ['SD Used:1GBSD Total:4GB', 1024, 4096],
  ['SD Avail: 3GB/4GB', 1024, 4096],
  ['Restspeicher: 3GB/4GB', 1024, 4096],
  ['SD-Nutzung: 1GB/4GB', 1024, 4096],
  ['SDHC: 3G/4G', 1024, 4096],
])('reads the card in %j as %s of %s MB used', (text, sdUsedMb, sdTotalMb) => {
  expect(parseStatus([text])).toMatchObject({ sdUsedMb, sdTotalMb });
});

test.each([
  ['Temperatur: −2,5 °C', -2.5],
  ['TEMP - 7C', 7],
  ['Temp:-7C', -7],
  ['Umgebungstemperatur: -5 Grad', -5],
  ['Temp: - 7 C', -7],
  ['Temperatur: minus 3 °C', -3],
  ['Temp: 40°F (4°C)', 4],
  ['Temperature: 50 °F', 10],
  ['Temp: 33F', 0.6],
  ['Oak 12/15 19:18 -3°C', -3],
  ['Temp: 300C', null],
  ['Attempt: 3 cameras', null],
  ['Temp->-3C', -3],
  ['Temp---3C', null],
  ['Temp: 5Â°C', 5],
  ['Temp: 5&deg;C', 5],
  ['Temp: 5?C', 5],
  ['Temp: 41oF', 5],
  ['Temperatur: 5°', 5],
  ['Temp: 41°', null],
  ['CPU Temp: 45°C\nAmbient Temp: 5°C', 5],
  ['Min Temp: -5C Max Temp: 9C Temp: 3C', 3],
  ['Interval: 5 min Temp: 3C', 3],
  ['Low battery Temp: 3C', 3],
])('reads the temperature in %j as %s', (text, temperatureC) => {
  expect(parseTemperature([text])).toBe(temperatureC);
});

test.each([
  ['a label beside its value', '<tr><td>Signal</td><td>3/5</td></tr><tr><td>Battery</td><td>85%</td></tr>'],
  ['a row of labels', '<tr><th>Signal</th><th>Battery</th></tr>\n<tr><td>60%</td><td>85%</td></tr>'],
  [
    'paragraphs and empty cells',
    '<tr> <td></td> <td><p>Battery</p></td> <td><p>Signal</p></td> </tr> <tr> <td>Oak</td> <td><p>85&nbsp;%</p></td> <td><p>3/5</p></td> </tr>',
  ],
])('reads an HTML table with %s', (_layout, rows) => {
  expect(parseStatus([readHtml(`<table>${rows}</table>`).text])).toMatchObject({
    batteryPct: 85,
    signalBars: 3,
  });
});

describe('any report', () => {
  type Field = [label: string, value: string];

  const joinFields = (separator: string, delimiter: string) => (fields: Field[]) =>
    fields.map((field) => field.join(separator)).join(delimiter);
  const transpose = (fields: Field[]) => [fields.map(([label]) => label), fields.map(([, value]) => value)];
  const joinRows = (rows: string[][], delimiter: string) => rows.map((row) => row.join(delimiter)).join('\n');
  const padCells = (rows: string[][]) => rows.map((row) => row.map((cell) => cell.padEnd(20)));
  const drawTable = (rows: string[][], border: string, rule: string) =>
    padCells(rows)
      .map((row) => `${border} ${row.join(border)} ${border}`)
      .join(`\n${rule}\n`);
  const parseValues = (text: string) => ({ ...parseStatus([text]), temperatureC: parseTemperature([text]) });

  const anyReport = fc
    .record({
      battery: fc.nat(100),
      signal: fc.nat(5),
      free: fc.nat(30_000),
      degrees: fc.integer({ min: -30, max: 45 }),
    })
    .chain(({ battery, signal, free, degrees }) => {
      const fields: Field[] = [
        ['Battery', `${battery}%`],
        ['Signal', `${signal}`],
        ['SD', `${free}M/30000M`],
        ['Temp', `${degrees}C`],
      ];
      const expected = {
        batteryPct: battery,
        signalBars: signal,
        sdUsedMb: 30_000 - free,
        sdTotalMb: 30_000,
        temperatureC: degrees,
      };
      return fc.record({
        fields: fc.shuffledSubarray(fields, { minLength: fields.length }),
        expected: fc.constant(expected),
      });
    });
  const anyCase = fc.constantFrom(
    (text: string) => text,
    (text: string) => text.toUpperCase(),
    (text: string) => text.toLowerCase(),
  );

  test.each([
    ['labelled lines', joinFields(': ', '\n')],
    ['arrows', joinFields(' -> ', '\n')],
    ['double arrows in one line', joinFields('=>', ', ')],
    ['arrow characters', joinFields(' → ', '\n')],
    ['dot leaders', joinFields(' .......... ', '\n')],
    ['values that run together', joinFields(':', '')],
    ['CSV with a row for each value', joinFields(';', '\n')],
    ['a Markdown table with a row for each value', (fields) => drawTable(fields, '|', '|---|---|')],
    [
      'a Markdown table with a row of labels',
      (fields) => drawTable(transpose(fields), '|', '|:--|--:|--|--|'),
    ],
    ['an ASCII table', (fields) => drawTable(transpose(fields), '|', '+====+====+====+====+')],
    ['a box-drawing table', (fields) => drawTable(transpose(fields), '│', '├────┼────┼────┼────┤')],
    ['aligned columns', (fields) => joinRows(padCells(transpose(fields)), '')],
    ['columns between single spaces', (fields) => joinRows(transpose(fields), ' ')],
  ])('is read from %s, in any order and case', (_layout, format) => {
    fc.assert(
      fc.property(anyReport, anyCase, ({ fields, expected }, changeCase) => {
        expect(parseValues(changeCase(format(fields)))).toEqual(expected);
      }),
    );
  });
});

describe('for any text', () => {
  const words = 'Battery Signal CSQ SD Temp free used total of low full GB M T % °C F'.split(' ');
  const unit = fc.oneof(
    fc.constantFrom(...words, ...': / ~ - , . ( \n \t'.split(' '), ' ', '|', '->', '---'),
    fc.nat().map(String),
    fc.nat(120).map(String),
    fc.string({ unit: 'binary', maxLength: 2 }),
  );
  const anyText = fc.oneof(
    fc.string({ unit, maxLength: 30 }),
    fc
      .tuple(fc.constantFrom(...STATUS_PATTERNS), fc.nat({ max: 99_999 }), fc.nat(200))
      .map(([{ example }, first, last]) =>
        example.replace(/\d+/, `${first}`).replace(/\d+(?=\D*$)/, `${last}`),
      ),
  );

  test('status values are in range', () => {
    fc.assert(
      fc.property(anyText, (text) => statusValuesSchema.safeParse(parseStatus([text])).success),
      { numRuns: 2000 },
    );
  });

  test('the temperature is in range', () => {
    fc.assert(
      fc.property(anyText, (text) => Math.abs(Number(parseTemperature([text]))) <= 80),
      { numRuns: 2000 },
    );
  });

  test('case and spaces around colons change nothing', () => {
    fc.assert(
      fc.property(fc.constantFrom(...STATUS_PATTERNS), ({ example }) => {
        expect(parseStatus([example.toUpperCase().replace(':', '  :  ')])).toEqual(parseStatus([example]));
      }),
    );
  });
});

// Without an unbounded repetition, the work at each position of the text has a constant limit.
test.each([...STATUS_PATTERNS, { example: 'CPU Temp: 45C', pattern: OTHER_VALUE_PATTERN }])(
  'the pattern for "$example" takes linear time',
  ({ pattern }) => {
    expect(pattern.source.replace(/\[(?:\\.|[^\]])+\]/g, '')).not.toMatch(/[*+]|,\}/);
  },
);
