import { act, fireEvent, screen } from '@testing-library/react-native';

/** Waits for a control with the accessible `name`, and presses the last one, which is the one in front. */
export async function pressControl(name) {
  const controls = await screen.findAllByLabelText(name);
  await act(async () => void fireEvent.press(controls.at(-1)));
}
