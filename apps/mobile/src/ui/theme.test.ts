import { darkTheme, lightTheme } from './theme';

/** Relative luminance as WCAG 2 defines it. */
function getLuminance(hexColor: string) {
  const [red, green, blue] = hexColor
    .match(/\w\w/g)
    .map((hex) => parseInt(hex, 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor: string, secondColor: string) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const BACKGROUNDS = ['background', 'surface', 'surfaceRaised', 'accentSoft', 'warningSoft', 'dangerSoft'];
const FOREGROUNDS = ['text', 'textMuted', 'accent', 'warning', 'danger'];
const COLOR_PAIRS = [
  ['onAccent', 'accent'],
  ...FOREGROUNDS.flatMap((foreground) => BACKGROUNDS.map((background) => [foreground, background])),
];

test.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('every text colour of the %s theme has a contrast of 4.5 on every background', (_name, { colors }) => {
  const failingPairs = COLOR_PAIRS.filter(
    ([foreground, background]) => getContrastRatio(colors[foreground], colors[background]) < 4.5,
  );

  expect(failingPairs).toEqual([]);
});
