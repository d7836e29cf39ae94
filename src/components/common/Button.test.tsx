import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderWithProviders } from '../../../test/support/renderWithProviders';
import { Button } from './Button';

function renderSlowButton() {
  let finishAction = () => {};
  const onPress = jest.fn(() => new Promise<void>((resolve) => (finishAction = resolve)));
  renderWithProviders(<Button label="Accept" onPress={onPress} />);
  const button = screen.getByRole('button', { name: 'Accept' });
  return { button, onPress, finishAction: () => act(async () => finishAction()) };
}

it('ignores a second tap while its action runs', () => {
  const { button, onPress } = renderSlowButton();
  fireEvent.press(button);
  fireEvent.press(button);
  expect(onPress).toHaveBeenCalledTimes(1);
});

it('is busy until its action ends', async () => {
  const { button, finishAction } = renderSlowButton();
  fireEvent.press(button);
  expect(button).toBeBusy();
  await finishAction();
  expect(button).not.toBeBusy();
});
