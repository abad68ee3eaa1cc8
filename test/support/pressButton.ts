// For Jest: presses a control and lets the app's requests and effects finish.
import { act, fireEvent, screen } from '@testing-library/react-native';

export async function pressButton(
  name: string | RegExp,
  role = 'button'
): Promise<void> {
  const control = await screen.findByRole(role, { name });
  await act(async () => void fireEvent.press(control));
}
