import { screen, userEvent } from '@testing-library/react-native';
import { findConfirmDialog } from './renderApp';

export async function pressButton(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

/** Replaces the text of the field with `label`. */
export async function fillField(label: string, text: string) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}

export async function pressDialogButton(name: string) {
  await userEvent.press((await findConfirmDialog()).getByRole('button', { name }));
}
