import { act, fireEvent, screen } from '@testing-library/react-native';

export async function fillForm(valuesByLabel: Record<string, string>): Promise<void> {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    const field = await screen.findByLabelText(label);
    // The form validates asynchronously after a change.
    await act(() => Promise.resolve(fireEvent.changeText(field, value)));
  }
}
