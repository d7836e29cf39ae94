import { act, screen, waitFor, within } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { renderWithProviders } from '../../../test/support/renderWithProviders';
import { pressButton } from '../../../test/support/screenActions';
import { setStoreState } from '../../../test/support/stores';
import { BottomSheet } from './BottomSheet';
import { confirmationStore } from '../../services/feedback/confirmation';
import { showToast } from '../../services/feedback/toast';

function renderSheet(hasUnsavedChanges: boolean) {
  const onClose = jest.fn();
  const view = renderWithProviders(<></>);
  view.rerender(
    <BottomSheet title="Edit room" hasUnsavedChanges={hasUnsavedChanges} onClose={onClose}>
      {null}
    </BottomSheet>,
  );
  return { ...view, onClose };
}

beforeEach(() => {
  jest.useFakeTimers();
  setStoreState(confirmationStore, { request: null });
});

it('closes at once without unsaved changes', async () => {
  const { onClose } = renderSheet(false);
  await pressButton('Close');
  expect(onClose).toHaveBeenCalledTimes(1);
});

it('closes with unsaved changes only after a confirmation', async () => {
  const { onClose } = renderSheet(true);
  await pressButton('Close');
  expect(onClose).not.toHaveBeenCalled();
  await pressButton('Discard');
  await waitFor(() => expect(onClose).toHaveBeenCalledTimes(1));
});

it('shows a confirmation inside its own Modal, the only place where iOS can show it', async () => {
  renderSheet(true);
  const sheet = screen.UNSAFE_getByType(Modal);
  await pressButton('Close');
  expect(within(sheet).getByText('Discard your changes?')).toBeOnTheScreen();
});

it('keeps a toast on screen when the sheet closes under it', () => {
  const { rerender } = renderSheet(false);
  act(() => showToast('Changes saved'));
  rerender(<></>);
  expect(screen.getByText('Changes saved')).toBeOnTheScreen();
});
