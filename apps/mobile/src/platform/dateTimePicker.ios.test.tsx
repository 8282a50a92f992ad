import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import NativePicker from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { pressButton } from '@trail-camera/test/app/interactions';
import { I18nextProvider } from 'react-i18next';
import { i18n } from '../i18n/i18n';
import { nativeDateTimePicker } from './dateTimePicker';

const { Dialog } = nativeDateTimePicker;
const SELECTED_VALUE = new Date('2027-01-11T21:15');

function renderDialogWithSelection() {
  const handlers = { onConfirm: jest.fn(), onCancel: jest.fn() };
  render(
    <I18nextProvider i18n={i18n}>
      <BottomSheetModalProvider>
        <Dialog label="From" mode="time" value={new Date('2027-01-11T22:00')} {...handlers} />
      </BottomSheetModalProvider>
    </I18nextProvider>,
  );
  fireEvent(screen.UNSAFE_getByType(NativePicker), 'valueChange', {}, SELECTED_VALUE);
  return handlers;
}

test('reports the selected value on Done', async () => {
  const { onConfirm } = renderDialogWithSelection();

  await pressButton('Done');

  expect(onConfirm.mock.calls).toEqual([[SELECTED_VALUE]]);
});

test('discards the selected value on Close', async () => {
  const { onConfirm, onCancel } = renderDialogWithSelection();

  await pressButton('Close');

  expect(onCancel).toHaveBeenCalledTimes(1);
  expect(onConfirm).not.toHaveBeenCalled();
});
