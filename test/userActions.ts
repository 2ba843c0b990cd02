import { screen, userEvent } from '@testing-library/react-native';

export async function pressControl(role: 'button' | 'radio' | 'switch' | 'tab', name: string | RegExp) {
  await userEvent.press(await screen.findByRole(role, { name }));
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

/** Replaces the text of the input labelled `label`. */
export async function fillField(label: string, text: string) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}
