import { screen, userEvent } from '@testing-library/react-native';

/** Replaces the text of each field, by label. */
export async function fillFields(textsByLabel: Record<string, string>): Promise<void> {
  for (const [label, text] of Object.entries(textsByLabel)) {
    await userEvent.paste(await screen.findByLabelText(label), text);
  }
}

export async function pressButton(name: string | RegExp): Promise<void> {
  await userEvent.press(await screen.findByRole('button', { name }));
}

export async function pressRadio(name: string): Promise<void> {
  await userEvent.press(await screen.findByRole('radio', { name }));
}

export async function submitCredentials(email: string, password: string): Promise<void> {
  await fillFields({ Email: email, Password: password });
  await pressButton('Accedi');
}
