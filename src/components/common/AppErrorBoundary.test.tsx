import { fireEvent, screen } from '@testing-library/react-native';
import { expectLog } from '../../../test/support/expectLog';
import { renderWithProviders } from '../../../test/support/renderWithProviders';
import { AppErrorBoundary } from './AppErrorBoundary';
import { AppText } from './AppText';

it('renders its content again on request after a crash', () => {
  expectLog(/Render failed/);
  let shouldThrow = true;
  function Content() {
    if (shouldThrow) throw new Error('Render failed');
    return <AppText>Recovered</AppText>;
  }
  renderWithProviders(
    <AppErrorBoundary>
      <Content />
    </AppErrorBoundary>,
  );

  shouldThrow = false;
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
