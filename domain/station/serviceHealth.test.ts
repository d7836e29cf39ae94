import { subSeconds } from 'date-fns/subSeconds';
import { deriveServiceHealth, type ServiceHealthInput } from './serviceHealth';

const now = new Date('2026-03-02T10:00:00Z');
const jobHeartbeat = { id: 'escalationJob', lastRunAt: now, failingServices: [] };

function deriveHealth(changes: Partial<ServiceHealthInput>) {
  return deriveServiceHealth({
    connectionStatus: 'connected',
    confirmedAt: now,
    jobHeartbeat,
    locallyFailingServices: [],
    openRequests: [],
    hasUnreadableData: false,
    canSound: true,
    ...changes,
  });
}

const buildHeartbeat = (ageSeconds: number) => ({
  ...jobHeartbeat,
  lastRunAt: subSeconds(now, ageSeconds),
});
const buildDueRequest = (ageSeconds: number) => ({ nextEscalationAt: subSeconds(now, ageSeconds) });

test.each<[string, Partial<ServiceHealthInput>]>([
  ['a heartbeat that is 60 s old', { jobHeartbeat: buildHeartbeat(60) }],
  ['a call that is 15 s overdue', { openRequests: [buildDueRequest(15)] }],
  ['a call without a timer', { openRequests: [{ nextEscalationAt: null }] }],
])('%s is no fault', (_title, changes) => {
  expect(deriveHealth(changes)).toEqual({ status: 'working', faults: [] });
});

test.each<[string, Partial<ServiceHealthInput>]>([
  ['the connection is confirmed', { connectionStatus: 'connecting' }],
  ["the job's heartbeat has loaded", { jobHeartbeat: undefined }],
])('nothing is claimed until %s', (_title, changes) => {
  expect(deriveHealth(changes)).toEqual({ status: 'connecting', faults: [] });
});

test.each<[string, string, Partial<ServiceHealthInput>]>([
  ['a lost connection', 'connection', { connectionStatus: 'lost' }],
  ["the server's probe", 'site', { jobHeartbeat: { ...jobHeartbeat, failingServices: ['site'] } }],
  ["the device's own check", 'callFunction', { locallyFailingServices: ['callFunction'] }],
  ['a heartbeat that is 61 s old', 'escalation', { jobHeartbeat: buildHeartbeat(61) }],
  ['a job that has never run', 'escalation', { jobHeartbeat: null }],
  ['a call that is 16 s overdue', 'escalation', { openRequests: [buildDueRequest(16)] }],
  ['an invalid document', 'hospitalData', { hasUnreadableData: true }],
  ['blocked playback', 'sound', { canSound: false }],
])('%s gives the fault "%s"', (_title, fault, changes) => {
  expect(deriveHealth(changes)).toEqual({ status: 'failing', faults: [fault] });
});

test('a device without a connection blames no service that it cannot see', () => {
  const { faults } = deriveHealth({
    connectionStatus: 'lost',
    jobHeartbeat: buildHeartbeat(300),
    locallyFailingServices: ['callFunction'],
  });
  expect(faults).toEqual(['connection']);
});

test('a token that cannot be refreshed is named beside the connection that it ends', () => {
  const { faults } = deriveHealth({ connectionStatus: 'lost', locallyFailingServices: ['auth'] });
  expect(faults).toEqual(['connection', 'auth']);
});
