import { fireEvent, screen } from '@testing-library/react-native';
import { renderWithProviders } from '../../../test/support/renderWithProviders';
import { AppErrorBoundary } from './AppErrorBoundary';
import { AppText } from './AppText';

it('renders its content again on request after a crash', () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  let isBroken = true;
  function Content() {
    if (isBroken) throw new Error('Render failed');
    return <AppText>Recovered</AppText>;
  }
  renderWithProviders(
    <AppErrorBoundary>
      <Content />
    </AppErrorBoundary>,
  );

  isBroken = false;
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
