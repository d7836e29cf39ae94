import { TEST_PIN } from '../../dev/testLogins';
import { isHelpRequestRinging } from '../../domain/help/helpState';
import { CallScenario } from '../support/CallScenario';
import { createHelpScenario, type HelpScenario, type RequestId } from '../support/helpScenario';
import type { TestSharedPost, TestStaff } from '../support/TestHospital';

let scenario: CallScenario;
let help: HelpScenario;

beforeEach(async () => {
  scenario = await CallScenario.create();
  help = await createHelpScenario(scenario);
});

describe('Critical', () => {
  let doctor: TestStaff;
  let request: RequestId;

  beforeEach(async () => {
    doctor = await help.addDoctor();
    request = await help.requestHelp('critical_all');
    scenario.takeAlerts();
  });

  test("keeps ringing the doctor after a care assistant's answer", async () => {
    await help.answerRequest(help.nurse, request);
    await scenario.runJobUntilSecond(60);
    expect(scenario.takeAlerts()).toEqual(['60 s doctor: help loud']);
  });

  test('lists everyone who answers at the same moment, with their roles', async () => {
    await Promise.all([
      help.answerRequest(help.nurse, request),
      help.answerRequest(doctor, request),
    ]);
    const { responders } = await help.readRequest(request);
    expect(responders.map(({ name, roleIds }) => `${name}: ${roleIds.join()}`).sort()).toEqual([
      'doctor: doctor',
      'nurse: nurse',
    ]);
  });

  test('stops ringing 2 minutes after a doctor answered', async () => {
    scenario.skipToSecond(30);
    await help.answerRequest(doctor, request);
    await scenario.runJobUntilSecond(149);
    expect(isHelpRequestRinging(await help.readRequest(request), help.nurse.id)).toBe(true);
    await scenario.runJobUntilSecond(150);
    expect(isHelpRequestRinging(await help.readRequest(request), help.nurse.id)).toBe(false);
  });

  test('does not ring again for a person who cannot go', async () => {
    await help.declineRequest(help.nurse, request);
    await scenario.runJobUntilSecond(60);
    expect(scenario.takeAlerts()).toEqual(['60 s doctor: help loud']);
  });

  test('stops ringing when a responder says "Enough help"', async () => {
    await help.answerRequest(help.nurse, request);
    await help.reportEnoughHelp(help.nurse, request);
    await scenario.runJobUntilSecond(120);
    expect(scenario.takeAlerts()).toEqual([]);
  });

  test('cannot be ended by a person who is not there', async () => {
    await expect(help.reportEnoughHelp(help.nurse, request)).rejects.toMatchObject({
      code: 'forbidden',
    });
  });

  test('takes a late answer after "Enough help" without ringing again', async () => {
    await help.reportEnoughHelp(help.sender, request);
    await help.answerRequest(doctor, request);
    expect(await help.readRequests()).toMatchObject([
      { status: 'answered', responders: [{ name: 'doctor' }] },
    ]);
  });

  test('is not lowered by a tap on "Need help"', async () => {
    await help.requestHelp('need_help');
    expect(await help.readRequests()).toMatchObject([{ level: 'critical_all' }]);
  });

  describe('with its bed picked afterwards', () => {
    const setLocation = ({ caller }: TestStaff, departmentId = scenario.hospital.department.id) =>
      scenario.server.sendRequest(caller, 'setHelpLocation', {
        ...request,
        departmentId,
        location: '505 A',
      });

    test('names the bed and its department', async () => {
      const { id } = await scenario.hospital.addDepartment({ name: 'Surgery' });
      await setLocation(help.sender, id);
      expect(await help.readRequests()).toMatchObject([
        { roomLabel: '505 A', departmentId: id, departmentName: 'Surgery' },
      ]);
    });

    test('takes no bed from a person who is not there', async () => {
      await expect(setLocation(help.nurse)).rejects.toMatchObject({ code: 'forbidden' });
    });
  });
});

describe('Critical without a known department', () => {
  test("names all of the sender's departments", async () => {
    const { id } = await scenario.hospital.addDepartment({ name: 'Surgery' });
    const departmentIds = [scenario.hospital.department.id, id];
    const floater = await scenario.addStaff('floater', { departmentIds });
    await help.requestHelp('critical_all', { departmentId: null }, floater);
    expect(await help.readRequests()).toMatchObject([{ departmentName: 'Cardiology / Surgery' }]);
  });

  test("names only the department of the sender's shift", async () => {
    const { id } = await scenario.hospital.addDepartment({ name: 'Surgery' });
    const departmentIds = [scenario.hospital.department.id, id];
    const floater = await scenario.addStaff('floater', { departmentIds, shiftDepartmentIds: [id] });
    await help.requestHelp('critical_all', { departmentId: null }, floater);
    expect(await help.readRequests()).toMatchObject([
      { departmentId: id, departmentName: 'Surgery' },
    ]);
  });

  test('rings the hospital for a sender who has none', async () => {
    const porter = await scenario.addStaff('porter', { departmentIds: [] });
    await help.requestHelp('critical_all', { departmentId: null }, porter);
    expect(scenario.takeAlerts()).toEqual(['0 s nurse: help loud', '0 s sender: help loud']);
  });
});

describe('a shared post', () => {
  let post: TestSharedPost;

  beforeEach(async () => {
    post = await scenario.hospital.addSharedPost();
  });

  test('sends Critical without a PIN', async () => {
    await help.requestHelp('critical_all', {}, post);
    expect(scenario.takeAlerts()).toEqual(['0 s nurse: help loud', '0 s sender: help loud']);
  });

  test('needs a PIN for the lower levels', async () => {
    await expect(help.requestHelp('need_help', {}, post)).rejects.toMatchObject({
      code: 'pin_required',
    });
  });

  test('names the sender afterwards, whose phone then stops ringing', async () => {
    const { id: staffId } = await scenario.addStaff('maria', { pin: TEST_PIN });
    const request = await help.requestHelp('critical_all', {}, post);
    const actor = { staffId, pin: TEST_PIN };
    await scenario.server.sendRequest(post.caller, 'identifyHelpSender', request, actor);
    const storedRequest = await help.readRequest(request);
    expect(storedRequest.fromStaffName).toBe('maria');
    expect(isHelpRequestRinging(storedRequest, staffId)).toBe(false);
  });

  test("cannot put its user's name on a colleague's request", async () => {
    const { id: staffId } = await scenario.addStaff('maria', { pin: TEST_PIN });
    const request = await help.requestHelp('critical_all');
    const actor = { staffId, pin: TEST_PIN };
    await expect(
      scenario.server.sendRequest(post.caller, 'identifyHelpSender', request, actor),
    ).rejects.toMatchObject({ code: 'forbidden' });
  });

  test('cannot name a department that it does not serve', async () => {
    const { id: departmentId } = await scenario.hospital.addDepartment();
    await expect(help.requestHelp('critical_all', { departmentId }, post)).rejects.toMatchObject({
      code: 'forbidden',
    });
  });
});
