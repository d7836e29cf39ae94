import { act, screen, waitFor, within } from '@testing-library/react-native';
import { Dimensions, Modal, ScrollView, Text } from 'react-native';
import { renderWithProviders } from '../../../test/support/renderWithProviders';
import { pressButton } from '../../../test/support/screenActions';
import { setStoreState } from '../../../test/support/stores';
import { ScreenBannerContext } from '../../context/ScreenBannerContext';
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

describe('an alert banner', () => {
  function renderWithBanner(fontScale: number) {
    Dimensions.set({ window: { width: 360, height: 740, scale: 2, fontScale } });
    renderWithProviders(
      <ScreenBannerContext value={<Text>502 B is calling</Text>}>
        <BottomSheet title="Edit room" onClose={jest.fn()}>
          {null}
        </BottomSheet>
      </ScreenBannerContext>,
    );
    return within(screen.UNSAFE_getByType(ScrollView));
  }

  it('is pinned above the content in regular text', () => {
    const scrollingContent = renderWithBanner(1);
    expect(screen.getByText('502 B is calling')).toBeOnTheScreen();
    expect(scrollingContent.queryByText('502 B is calling')).toBeNull();
  });

  it('scrolls with the content in large text', () => {
    expect(renderWithBanner(2).getByText('502 B is calling')).toBeOnTheScreen();
  });
});
