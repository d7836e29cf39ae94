import { act, fireEvent, screen } from '@testing-library/react-native';
import { subDays } from 'date-fns/subDays';
import type { Call } from '../../../domain/model/call';
import { resetScreenState } from '../../../test/support/adminScreens';
import { buildCall } from '../../../test/support/documents';
import { renderWithProviders } from '../../../test/support/renderWithProviders';
import { getRequestInputs, mockResponses, pressButton } from '../../../test/support/screenActions';
import { buildStaffSession } from '../../../test/support/sessions';
import { setStoreState } from '../../../test/support/stores';
import { HelpSheetHost } from '../../components/help/HelpSheetHost';
import { openCallsStore } from '../../services/calls/openCallsStore';
import { subscribeToDocument } from '../../services/firebase/database';
import { printer } from '../../services/printing/printer';
import { AtBedView } from './AtBedView';
import { CallPointsScreen } from './CallPointsScreen';

jest.mock('../../services/firebase/database');
jest.mock('../../services/firebase/requests');

const ROOM_CODE = 'ABCDEFGH23';
const CALL_POINT = { id: 'room-1', departmentId: 'department-1', label: '204 B', lastTest: null };
const TEST_CALL = buildCall({ tester: { id: 'staff-1', displayName: 'Maria Santos' } });

beforeEach(() => {
  resetScreenState();
  jest.mocked(subscribeToDocument).mockReturnValue(() => undefined);
});

describe('at the bed', () => {
  async function renderBed(calls: Call[], responses: Parameters<typeof mockResponses>[0] = {}) {
    mockResponses({
      findCallPoint: CALL_POINT,
      startCallPointTest: { callId: TEST_CALL.id },
      ...responses,
    });
    setStoreState(openCallsStore, { status: 'live', calls });
    const onCallAsPatient = jest.fn();
    const view = renderWithProviders(
      <>
        <AtBedView roomCode={ROOM_CODE} onCallAsPatient={onCallAsPatient} />
        <HelpSheetHost />
      </>,
    );
    await act(async () => undefined);
    return { ...view, onCallAsPatient };
  }

  test('"I’m here" reports the arrival at a calling bed', async () => {
    await renderBed([buildCall()]);
    await pressButton('I’m here');
    expect(getRequestInputs('arriveAtCall')).toEqual([{ callId: 'call-1' }]);
  });

  test.each([
    ['another bed calls', buildCall({ roomId: 'room-2' })],
    ['the bed is only being tested', TEST_CALL],
  ])('"I’m here" is absent when %s', async (_title, call) => {
    await renderBed([call]);
    expect(screen.getByText('This bed is not calling')).toBeOnTheScreen();
    expect(screen.queryByText('I’m here')).not.toBeOnTheScreen();
  });

  test("another department's bed is not said to be idle", async () => {
    await renderBed([], { findCallPoint: { ...CALL_POINT, departmentId: 'surgery' } });
    expect(screen.getByText('You don’t see this department’s calls')).toBeOnTheScreen();
  });

  test('a help request names the bed', async () => {
    await renderBed([], { requestHelp: 'unreachable' });
    await pressButton('Get help here');
    await pressButton(/Need help/);
    expect(getRequestInputs('requestHelp')).toMatchObject([
      { departmentId: 'department-1', location: '204 B' },
    ]);
  });

  test('bedside mode is set up with the scanned code', async () => {
    const { onNavigate } = await renderBed([]);
    await pressButton(/bedside device/);
    expect(onNavigate.mock.lastCall[0].payload).toMatchObject({
      name: 'BedsideSetup',
      params: { roomCode: ROOM_CODE },
    });
  });

  test.each([
    ['resolved', 'Test passed'],
    ['cancelled', /ended without being accepted/],
  ] as const)('a test that is %s says so', async (status, text) => {
    await renderBed([]);
    await pressButton(/Test this call point/);

    act(() => jest.mocked(subscribeToDocument).mock.lastCall?.[1].onData({ ...TEST_CALL, status }));

    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  test('a test from before a reload can be stopped', async () => {
    await renderBed([TEST_CALL]);
    await pressButton('Stop the test');
    expect(getRequestInputs('changeCallStatus')).toMatchObject([{ status: 'cancelled' }]);
  });

  test('calling as a patient is one tap away while the server is unreachable', async () => {
    const { onCallAsPatient } = await renderBed([], { findCallPoint: 'unreachable' });
    await pressButton('Call as a patient');
    expect(onCallAsPatient).toHaveBeenCalledTimes(1);
  });

  test("another hospital's code opens the patient's screens", async () => {
    const { onCallAsPatient } = await renderBed([], { findCallPoint: 'forbidden' });
    expect(onCallAsPatient).toHaveBeenCalledTimes(1);
  });
});

describe('Call points', () => {
  function buildCallPoint(label: string, ageDays: number) {
    const lastTest = { atMs: subDays(new Date(), ageDays).getTime(), testerName: 'Tom <b>' };
    return { ...CALL_POINT, id: label, label, lastTest };
  }

  async function renderList() {
    const callPoints = [buildCallPoint('201', 2), buildCallPoint('202', 31), CALL_POINT];
    mockResponses({ listCallPoints: { callPoints } });
    renderWithProviders(<CallPointsScreen />, {
      session: buildStaffSession({ roleIds: ['head_nurse'] }),
    });
    await act(async () => undefined);
  }

  test('a tested point names its tester and has no flag', async () => {
    await renderList();
    expect(screen.getAllByTestId('call-point')[0]).toHaveTextContent(/^201Tested .* by Tom <b>$/);
  });

  test('the filter leaves the points with an old test or none', async () => {
    await renderList();

    fireEvent.press(screen.getByRole('radio', { name: 'Test due 2' }));

    expect(screen.queryByText('201')).not.toBeOnTheScreen();
    expect(screen.getAllByText('Test due')).toHaveLength(2);
  });

  test('the printed record has a row for each point, with names as text', async () => {
    const printHtml = jest.spyOn(printer, 'printHtml').mockResolvedValue(true);
    await renderList();

    await pressButton('Print the record');

    const rows = printHtml.mock.lastCall?.[0].match(/<tr class.*?<\/tr>/g);
    expect(rows).toEqual([
      expect.stringMatching(/201.*Tom &lt;b&gt;.*Tested/),
      expect.stringMatching(/202.*Test due/),
      expect.stringMatching(/204 B.*Test due/),
    ]);
  });
});
