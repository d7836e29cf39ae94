import { noticeSchema } from '../../domain/model/notice';
import { getCollection, readQuery } from '../../functions/src/core/collections';
import { getDepartmentNotices, getTeamNotices } from '../../functions/src/notices/teamNotices';
import { publishReleaseNews } from '../../functions/src/notices/releaseNews';
import { TEST_START_TIME } from '../support/TestClock';
import type { TestHospital, TestStaff } from '../support/TestHospital';
import { createTestServer, type TestServer } from '../support/testServer';

const NOTICE_CONTENT = { title: 'Fire drill', body: 'Thursday at 14:00.' };

let server: TestServer;
let hospital: TestHospital;

beforeEach(async () => {
  server = createTestServer();
  hospital = await server.createHospital();
});

const readNotices = () => readQuery(getTeamNotices(hospital.collections));
const addHeadNurse = () => hospital.addStaff({ roleIds: ['head_nurse'] });
const postNotice = (staff: TestStaff, departmentId: string | null = null) =>
  server.sendRequest(staff.caller, 'postNotice', {
    departmentId,
    ...NOTICE_CONTENT,
    idempotencyKey: 'first-notice',
  });

async function deleteOnlyNotice(staff: TestStaff) {
  const [notice] = await readNotices();
  await server.sendRequest(staff.caller, 'deleteNotice', { noticeId: notice?.id ?? '' });
}

test.each(['admin', 'head_nurse'])('the role %s can post a team message', async (role) => {
  const author = await hospital.addStaff({ roleIds: [role] });
  await postNotice(author);
  expect(await readNotices()).toMatchObject([
    { ...NOTICE_CONTENT, kind: 'team', authorId: author.id },
  ]);
});

test('a nurse cannot post', async () => {
  await expect(postNotice(await hospital.addStaff())).rejects.toMatchObject({ code: 'forbidden' });
});

test('a retry posts and logs once', async () => {
  const author = await addHeadNurse();
  await postNotice(author);
  await postNotice(author);
  expect(await readNotices()).toHaveLength(1);
  expect(await hospital.readLogEntries()).toMatchObject([{ action: 'notice_posted' }]);
});

test("an administrator can delete anyone's message", async () => {
  await postNotice(await addHeadNurse());
  await deleteOnlyNotice(await hospital.addAdmin());
  expect(await readNotices()).toEqual([]);
});

test("a head nurse cannot delete someone else's message", async () => {
  await postNotice(await addHeadNurse());
  await expect(deleteOnlyNotice(await addHeadNurse())).rejects.toMatchObject({ code: 'forbidden' });
});

describe('a message to one department', () => {
  const readDepartmentNotices = () => readQuery(getDepartmentNotices(hospital.collections));

  test('is stored apart from the hospital’s messages', async () => {
    await postNotice(await addHeadNurse(), hospital.department.id);
    expect(await readDepartmentNotices()).toMatchObject([{ departmentId: hospital.department.id }]);
    expect(await readNotices()).toEqual([]);
  });

  test('is refused from the head nurse of another department', async () => {
    const { id } = await hospital.addDepartment({ name: 'Surgery' });
    await expect(postNotice(await addHeadNurse(), id)).rejects.toMatchObject({ code: 'forbidden' });
  });

  test('replaces a retried message that first went to the whole hospital', async () => {
    const author = await addHeadNurse();
    await postNotice(author);
    await postNotice(author, hospital.department.id);
    expect(await readNotices()).toEqual([]);
    expect(await readDepartmentNotices()).toHaveLength(1);
  });

  test('can be deleted by its author', async () => {
    const author = await addHeadNurse();
    await postNotice(author, hospital.department.id);
    const [notice] = await readDepartmentNotices();
    await server.sendRequest(author.caller, 'deleteNotice', { noticeId: notice?.id ?? '' });
    expect(await readDepartmentNotices()).toEqual([]);
  });

  test('is deleted with its department', async () => {
    const admin = await hospital.addAdmin();
    const departmentId = hospital.department.id;
    await postNotice(admin, departmentId);
    await server.sendRequest(admin.caller, 'deleteDepartment', { departmentId });
    expect(await readDepartmentNotices()).toEqual([]);
  });
});

test('publishing a release again corrects its text and keeps its date', async () => {
  await publishReleaseNews(server.dependencies, '1.1.0', NOTICE_CONTENT);
  server.clock.advanceSeconds(60);
  await publishReleaseNews(server.dependencies, '1.1.0', { ...NOTICE_CONTENT, title: 'Corrected' });
  expect(
    await readQuery(getCollection(server.database, 'releaseNotices', noticeSchema)),
  ).toMatchObject([{ kind: 'release', title: 'Corrected', createdAt: TEST_START_TIME }]);
});
