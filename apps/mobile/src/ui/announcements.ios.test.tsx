import { render } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { i18n } from '../i18n/i18n';
import { Notice } from './Notice';
import { TextField } from './TextField';

test.each([
  ["a field's error", <TextField label="Name" errorText="Enter a name." />, 'Enter a name.'],
  ['a refusal', <Notice tone="danger" title="That password is wrong." />, 'That password is wrong.'],
])('VoiceOver announces %s', (_title, element, expectedText) => {
  render(<I18nextProvider i18n={i18n}>{element}</I18nextProvider>);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(expectedText);
});
