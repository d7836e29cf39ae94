import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderWithProviders } from '../../../test/support/renderWithProviders';
import { showToast } from '../../services/feedback/toast';

jest.useFakeTimers();

test('a tap dismisses a toast', () => {
  renderWithProviders(<></>);
  act(() => showToast('Changes saved'));
  fireEvent.press(screen.getByText('Changes saved'));
  expect(screen.queryByText('Changes saved')).toBeNull();
});
