import { subSeconds } from 'date-fns/subSeconds';
import { range, retry } from 'es-toolkit';
import { Query } from 'firebase-admin/firestore';
import type { AlertPayload } from '../../domain/model/alert';
import type { Call } from '../../domain/model/call';
import { getOutbox } from '../../functions/src/alerts/outbox';
import { PAGE_SIZE } from '../../functions/src/escalation/dueItems';
import {
  createPollers,
  processDueWork,
  runEscalationJob,
} from '../../functions/src/escalation/escalationJob';
import { CallScenario } from '../support/CallScenario';
import { buildAlert } from '../support/documents';
import { expectLog } from '../support/expectLog';
import { measureFirestoreUsage } from '../support/firestoreUsage';
import type { TestHospital } from '../support/TestHospital';

let scenario: CallScenario;
let busyHospital: TestHospital;

beforeEach(async () => {
  scenario = await CallScenario.create();
  await scenario.addStaff('nurse');
  busyHospital = await scenario.server.createHospital();
});

afterEach(() => jest.restoreAllMocks());

const getPastTime = (seconds: number) =>
  subSeconds(scenario.server.clock.getCurrentTime(), seconds);

/** More than a page, and longer overdue than any other item. */
function addBacklog<Item>(addItem: (dueAt: Date, index: number) => Promise<Item>) {
  return Promise.all(range(PAGE_SIZE + 1).map((index) => addItem(getPastTime(10), index)));
}

function addDueCall(hospital: TestHospital, dueAt: Date, overrides: Partial<Call> = {}) {
  return hospital.addCall({ chainDueAt: dueAt, nextEscalationAt: dueAt, ...overrides });
}

async function addInvalidCall(hospital: TestHospital, dueAt: Date) {
  const { id } = await addDueCall(hospital, dueAt);
  await hospital.collections.calls.doc(id).update('chain', 'invalid');
}

function addDueSend(hospitalId: string, id: string, dueAt: Date, type: AlertPayload['type']) {
  return getOutbox(scenario.server.database)
    .doc(id)
    .set({
      id,
      hospitalId,
      departmentId: null,
      payload: buildAlert({ type }),
      destinations: [{ token: id, lang: 'en' }],
      failedAttemptCount: 0,
      nextAttemptAt: dueAt,
    });
}

const listAlertedTokens = () => scenario.server.pushSender.deliveries.map(({ token }) => token);

async function listAlertedTokensAfterPoll() {
  await processDueWork(scenario.server.dependencies);
  return listAlertedTokens();
}

async function runJobUntilNurseIsAlerted() {
  const controller = new AbortController();
  const run = runEscalationJob(scenario.server.dependencies, controller.signal);
  try {
    await retry(async () => expect(listAlertedTokens()).toContain('nurse-device'), {
      retries: 200,
      delay: 100,
    });
  } finally {
    controller.abort();
    await run;
  }
}

test('an idle poll costs one read for each kind of work', async () => {
  const usage = await measureFirestoreUsage(() => processDueWork(scenario.server.dependencies));
  expect(usage).toEqual({ readCount: 3, writeCount: 0 });
});

describe("one poll reaches past another hospital's backlog of", () => {
  test('emergencies', async () => {
    await addBacklog((dueAt) => addDueCall(busyHospital, dueAt, { type: 'emergency' }));
    await addDueCall(scenario.hospital, getPastTime(0));
    expect(await listAlertedTokensAfterPoll()).toEqual(['nurse-device']);
  });

  test('help requests', async () => {
    await addBacklog((nextEscalationAt) => busyHospital.addHelpRequest({ nextEscalationAt }));
    await scenario.hospital.addHelpRequest({ nextEscalationAt: getPastTime(0) });
    expect(await listAlertedTokensAfterPoll()).toEqual(['nurse-device']);
  });

  test('sends', async () => {
    await addBacklog((dueAt, index) =>
      addDueSend(busyHospital.id, `busy-${index}`, dueAt, 'emergency'),
    );
    await addDueSend(scenario.hospital.id, 'other', getPastTime(0), 'regular');
    expect(await listAlertedTokensAfterPoll()).toContain('other');
  });
});

describe("one poll reaches past a hospital's own routine backlog to", () => {
  test('an emergency call', async () => {
    await addBacklog((dueAt) => addDueCall(busyHospital, dueAt));
    const { id } = await addDueCall(busyHospital, getPastTime(0), { type: 'emergency' });
    await processDueWork(scenario.server.dependencies);
    expect((await busyHospital.readCall(id)).nextEscalationAt).not.toEqual(getPastTime(0));
  });

  test('a critical help request', async () => {
    await addBacklog((nextEscalationAt) =>
      scenario.hospital.addHelpRequest({ level: 'need_help', nextEscalationAt }),
    );
    await scenario.hospital.addHelpRequest({
      level: 'critical_all',
      nextEscalationAt: getPastTime(0),
    });
    await processDueWork(scenario.server.dependencies);
    expect(scenario.server.pushSender.deliveries.map(({ type }) => type)).toContain('critical_all');
  });

  test("an emergency's send", async () => {
    await addBacklog((dueAt, index) =>
      addDueSend(busyHospital.id, `routine-${index}`, dueAt, 'regular'),
    );
    await addDueSend(busyHospital.id, 'emergency', getPastTime(0), 'emergency');
    expect(await listAlertedTokensAfterPoll()).toContain('emergency');
  });
});

describe('faults', () => {
  async function pollTwice() {
    const pollers = createPollers(scenario.server.dependencies);
    for (const second of [0, 5]) {
      scenario.skipToSecond(second);
      await processDueWork(scenario.server.dependencies, pollers);
    }
  }

  test("a page of invalid calls does not starve their hospital's valid call", async () => {
    expectLog(/has invalid fields: chain/);
    await addBacklog((dueAt) => addInvalidCall(scenario.hospital, dueAt));
    await addDueCall(scenario.hospital, getPastTime(0));
    await pollTwice();
    expect(listAlertedTokens()).toEqual(['nurse-device']);
  });

  test('calls that fail in every poll log one error a minute', async () => {
    const messages = expectLog(/has invalid fields: chain/);
    await Promise.all(range(5).map(() => addInvalidCall(busyHospital, getPastTime(0))));
    await pollTwice();
    expect(messages).toHaveLength(1);
  });

  test('a query that hangs does not stop the next poll', async () => {
    expectLog(/failed to poll/);
    await addDueCall(scenario.hospital, getPastTime(0));
    jest.spyOn(Query.prototype, 'get').mockReturnValueOnce(new Promise(jest.fn()));
    await runJobUntilNurseIsAlerted();
    expect(listAlertedTokens()).toEqual(['nurse-device']);
  });
});
