import { render, screen } from '@testing-library/react-native';
import { i18n } from '../../i18n/language';
import turkishCatalog from '../../i18n/locales/tr.json';
import type { ActiveCall } from '../../services/patient/roomState';
import { CallSummaryCard } from './CallSummaryCard';

const CALL: ActiveCall = {
  hospitalId: 'hospital-1',
  callId: 'call-1',
  type: 'regular',
  reasonKey: 'water',
  text: null,
  addedReasons: [],
  requestCount: 1,
  hasOtherCaller: false,
  status: 'sent',
  nurseName: null,
  isReassigning: false,
  isUrgentPending: false,
  createdAtMs: 0,
  urgentAvailableAtMs: 0,
};

it('puts the elapsed time where the language has it', async () => {
  jest.useFakeTimers({ now: CALL.createdAtMs + 84_000 });
  i18n.addResourceBundle('tr', 'translation', turkishCatalog);
  await i18n.changeLanguage('tr');
  render(<CallSummaryCard call={CALL} />);
  expect(screen.getByRole('timer')).toHaveTextContent('Çağrınızdan beri 01:24');
});
