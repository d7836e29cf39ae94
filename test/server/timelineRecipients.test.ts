import { range } from 'es-toolkit';
import { CallScenario } from '../support/CallScenario';

test("a whole-hospital step keeps the department's nurse among its 30 recipient ids", async () => {
  const scenario = await CallScenario.create();
  const { id: otherDepartmentId } = await scenario.hospital.addDepartment({ name: 'Surgery' });
  await Promise.all([
    scenario.addStaff('nurse'),
    ...range(30).map((index) =>
      scenario.addStaff(`colleague-${index}`, { departmentIds: [otherDepartmentId] }),
    ),
  ]);
  const callId = await scenario.createCall('emergency');

  await scenario.runJobAtSecond(60);

  expect((await scenario.hospital.readCall(callId)).events.at(-1)).toMatchObject({
    recipientCount: 31,
    recipientIds: expect.arrayContaining(['nurse']),
  });
});
