import { getOutcome } from '../support/outcomes';
import { createTestServer } from '../support/testServer';

const server = createTestServer({ translator: { translate: async (text) => text } });

test.each([
  ['an alerted nurse of another department', 'accepted', 'ok', false],
  ['an alerted nurse of another department', 'resolved', 'call_closed', false],
  ["a nurse of the call's department", 'resolved', 'ok', true],
] as const)(
  '%s who reads a translation at status %s gets %s',
  async (_name, status, outcome, isMember) => {
    const hospital = await server.createHospital();
    const nurse = await hospital.addStaff(isMember ? {} : { departmentIds: [] });
    const call = await hospital.addCall({ status, text: 'Water', alertedStaffIds: [nurse.id] });
    const input = {
      hospitalId: hospital.id,
      callId: call.id,
      messageId: null,
      lang: 'es',
    } as const;
    expect(await getOutcome(server.sendRequest(nurse.caller, 'translateText', input))).toBe(
      outcome,
    );
  },
);
