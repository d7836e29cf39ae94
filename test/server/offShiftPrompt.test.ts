import { createTestServer } from '../support/testServer';

test.each([
  ['unasked', 'due'],
  ['answered', 'answered'],
] as const)(
  'going off shift turns the question about alerts at home from %s to %s',
  async (before, after) => {
    const server = createTestServer();
    const hospital = await server.createHospital();
    const nurse = await hospital.addStaff({ offShiftPrompt: before });
    await server.sendRequest(nurse.caller, 'setShift', { onShift: false });
    expect((await hospital.readStaff(nurse.id)).offShiftPrompt).toBe(after);
  },
);
