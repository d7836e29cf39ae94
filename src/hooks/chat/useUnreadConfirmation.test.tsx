import { act, screen } from '@testing-library/react-native';

import type { Call } from '../../../domain/model/call';
import { buildCall } from '../../../test/support/documents';
import { renderWithProviders } from '../../../test/support/renderWithProviders';
import { pressButton } from '../../../test/support/screenActions';
import { setStoreState } from '../../../test/support/stores';
import { Button } from '../../components/common/Button';
import { changeCallStatus } from '../../services/calls/callActions';
import { openCallsStore } from '../../services/calls/openCallsStore';
import { confirmationStore } from '../../services/feedback/confirmation';
import { useCallActions } from '../useCallActions';

jest.mock('../../services/calls/callActions');

const QUESTION = 'Unread message from 204 B';

function ResolveButton({ call }: { call: Call }) {
  return <Button label="Resolve" onPress={useCallActions(call).resolveCall} />;
}

async function pressResolve(call: Call, ...otherCalls: Call[]) {
  setStoreState(openCallsStore, { calls: [call, ...otherCalls] });
  renderWithProviders(<ResolveButton call={call} />);
  await pressButton('Resolve');
}

beforeEach(() => jest.clearAllMocks());
afterEach(() => act(async () => confirmationStore.getState().request?.settleRequest(false)));

test('Resolve asks nothing without an unread message', async () => {
  await pressResolve(buildCall());

  expect(changeCallStatus).toHaveBeenCalled();
});

test('Resolve asks first when the patient’s message is unread', async () => {
  await pressResolve(buildCall({ patientMessageCount: 1 }));

  expect(screen.getByText(QUESTION)).toBeOnTheScreen();
  expect(changeCallStatus).not.toHaveBeenCalled();
});

test('Resolve goes ahead once it is confirmed', async () => {
  await pressResolve(buildCall({ patientMessageCount: 1 }));

  await pressButton('Resolve anyway');

  expect(changeCallStatus).toHaveBeenCalled();
});

test('Resolve asks about an unread message from a second phone at the bed', async () => {
  const groupCallIds = ['call-1', 'call-2'];

  await pressResolve(
    buildCall({ groupCallIds }),
    buildCall({ id: 'call-2', groupCallIds, patientMessageCount: 1 }),
  );

  expect(screen.getByText(QUESTION)).toBeOnTheScreen();
});
