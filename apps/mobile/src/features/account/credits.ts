export type Credit = {
  name: string;
  licence: string;
  url: string;
};

function createPackageCredit(name: string, packageName: string, licence = 'MIT'): Credit {
  return { name, licence, url: `https://www.npmjs.com/package/${packageName}` };
}

const MODEL_ARCHIVE_URL = 'https://zenodo.org/records/24790698';

/** The server's production models. DeepFaune's licence requires this credit. */
export const MODEL_CREDITS: Credit[] = [
  { name: 'DeepFaune', licence: '© CNRS, CC BY-SA 4.0', url: MODEL_ARCHIVE_URL },
  { name: 'MegaDetector', licence: 'Apache-2.0', url: MODEL_ARCHIVE_URL },
];

export const CONTENT_CREDITS: Credit[] = [
  { name: 'basemap.de', licence: '© GeoBasis-DE / BKG, CC BY 4.0', url: 'https://basemap.de' },
  createPackageCredit('Fraunces', '@expo-google-fonts/fraunces', 'SIL Open Font License 1.1'),
  createPackageCredit('Inter', '@expo-google-fonts/inter', 'SIL Open Font License 1.1'),
  createPackageCredit('Lucide', 'lucide-react-native', 'ISC'),
];

export const SOFTWARE_CREDITS: Credit[] = [
  createPackageCredit('Bottom Sheet', '@gorhom/bottom-sheet'),
  createPackageCredit('Burnt', 'burnt'),
  createPackageCredit('date-fns', 'date-fns'),
  createPackageCredit('Expo', 'expo'),
  createPackageCredit('Gesture Handler', 'react-native-gesture-handler'),
  createPackageCredit('i18next', 'i18next'),
  createPackageCredit('Keyboard Controller', 'react-native-keyboard-controller'),
  createPackageCredit('Legend List', '@legendapp/list'),
  createPackageCredit('MapLibre React Native', '@maplibre/maplibre-react-native'),
  createPackageCredit('ofetch', 'ofetch'),
  createPackageCredit('QR Code SVG', 'react-native-qrcode-svg'),
  createPackageCredit('React', 'react'),
  createPackageCredit('React Hook Form', 'react-hook-form'),
  createPackageCredit('React Native', 'react-native'),
  createPackageCredit('React Native SVG', 'react-native-svg'),
  createPackageCredit('React Navigation', '@react-navigation/native'),
  createPackageCredit('Reanimated', 'react-native-reanimated'),
  createPackageCredit('Redux Toolkit', '@reduxjs/toolkit'),
  createPackageCredit('SunCalc', 'suncalc', 'BSD 2-Clause'),
  createPackageCredit('Zod', 'zod'),
  createPackageCredit('Zoom Toolkit', 'react-native-zoom-toolkit'),
];
