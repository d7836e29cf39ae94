import { screen } from '@testing-library/react-native';
import { subHours } from 'date-fns/subHours';
import { stubCollections } from '../../../test/support/adminScreens';
import { renderWithProviders } from '../../../test/support/renderWithProviders';
import { buildAdminSession } from '../../../test/support/sessions';
import { fetchDocument } from '../../services/firebase/database';
import { YesterdaySection } from './YesterdaySection';

jest.mock('../../services/firebase/database');

test('yesterday’s figures say so when counting has stopped', async () => {
  stubCollections({});
  const status = { completeFrom: new Date(0), staffingSampledAt: subHours(new Date(), 30) };
  jest.mocked(fetchDocument).mockResolvedValue(status);
  renderWithProviders(<YesterdaySection />, { session: buildAdminSession() });
  expect(await screen.findByText(/^Some calls are not counted yet/)).toBeOnTheScreen();
});
