import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { useState } from 'react';
import { Modal } from 'react-native';
import { renderWithProviders } from '../../../test/support/renderWithProviders';
import { showToast } from '../../services/feedback/toast';
import { BottomSheet } from './BottomSheet';

jest.useFakeTimers();

test('a tap dismisses a toast', () => {
  renderWithProviders(<></>);
  act(() => showToast('Changes saved'));
  fireEvent.press(screen.getByText('Changes saved'));
  expect(screen.queryByText('Changes saved')).toBeNull();
});

describe('with a sheet open', () => {
  function ClosableSheet() {
    const [isVisible, setIsVisible] = useState(true);
    return (
      <BottomSheet visible={isVisible} title="204 B" onClose={() => setIsVisible(false)}>
        {null}
      </BottomSheet>
    );
  }

  beforeEach(() => {
    renderWithProviders(<ClosableSheet />);
    act(() => showToast('A call here is still open', 'emergency'));
  });

  test('a toast is drawn in the sheet’s Modal, which covers everything else', () => {
    const modal = within(screen.UNSAFE_getByType(Modal));
    expect(modal.getByText('A call here is still open')).toBeOnTheScreen();
  });

  test('the toast stays when the sheet closes', async () => {
    await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Close' })));
    expect(screen.queryByText('204 B')).not.toBeOnTheScreen();
    expect(screen.getByText('A call here is still open')).toBeOnTheScreen();
  });
});
