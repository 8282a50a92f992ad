import type { DateTimeDialogProps } from '@trail-camera/mobile/src/platform/dateTimePicker';

/** `pickValue` answers the picker that is open. Call it inside `act`. */
export function createFakeDateTimePicker() {
  let openDialog: DateTimeDialogProps | undefined;
  return {
    Dialog(props: DateTimeDialogProps) {
      openDialog = props;
      return null;
    },
    pickValue(value: Date) {
      if (!openDialog) {
        throw new Error('pickValue was called before a date or time picker was opened');
      }
      openDialog.onConfirm(value);
    },
  };
}
