import { screen, type userEvent } from '@testing-library/react-native';

/** Opens the ChoiceField named `fieldLabel`, and selects `optionLabel`. */
export async function chooseOption(
  user: ReturnType<typeof userEvent.setup>,
  fieldLabel: string,
  optionLabel: string,
) {
  await user.press(await screen.findByLabelText(`${fieldLabel}:`, { exact: false }));
  await user.press(await screen.findByRole('radio', { name: optionLabel }));
}
