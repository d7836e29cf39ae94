import { range } from 'es-toolkit';
import { addCalendarDays, getLocalDay } from '../../domain/calendarDays';
import { WEEKDAYS } from '../../domain/model/shift';
import { getWeek } from '../../domain/shifts/schedule';
import type { BrowserServer } from '../support/browser/browserServer';
import { captureScreen } from '../support/browser/captureScreen';
import { captureWithText } from '../support/browser/captureWithText';
import { getButton, pressButton } from '../support/browser/controls';
import { expect, test } from '../support/browser/fixtures';
import { answerRosterCodes, chooseRosterFile } from '../support/browser/rosterSteps';
import { DAY_TIMES, NIGHT_TIMES } from '../support/schedules';
import type { TestHospital } from '../support/TestHospital';

const DAY_NURSES = ['Aoife Byrne', 'Ben Okoro', 'Carmen Diaz', 'Aleksandra Wiśniewska-Kowalczyk'];
const NIGHT_NURSES = ['Grace Lim', 'Hana Yusuf'];

/** A week of days and nights. Next week has a substitute on Wednesday and no nurse on Saturday night. */
async function addSchedule(server: BrowserServer, hospital: TestHospital) {
  const addStaff = (displayName: string, roleId = 'nurse') =>
    hospital.addStaff({ displayName, roleIds: [roleId], onShift: false, device: 'none' });
  const addIds = async (names: string[], roleId?: string) =>
    (await Promise.all(names.map((name) => addStaff(name, roleId)))).map(({ id }) => id);
  const { id: assistantRoleId } = await hospital.addRole({ name: 'Care assistant' });
  const headNurse = await addStaff('Deepa Menon', 'head_nurse');
  const dayIds = [
    ...(await addIds(DAY_NURSES)),
    headNurse.id,
    ...(await addIds(['Sam Cole'], assistantRoleId)),
  ];
  const nightAssistantIds = await addIds(['Ian Walsh'], assistantRoleId);
  const daySlot = { ...DAY_TIMES, staffIds: dayIds };
  const nightSlot = {
    ...NIGHT_TIMES,
    staffIds: [...(await addIds(NIGHT_NURSES)), ...nightAssistantIds],
  };

  const departmentId = hospital.department.id;
  const today = getLocalDay(new Date(), hospital.document.timeZone);
  const monday = getWeek(addCalendarDays(today, 7)).firstDay;
  const saveDay = (dayOffset: number, slots: (typeof daySlot)[]) =>
    server.sendRequest(headNurse.caller, 'saveScheduleDay', {
      departmentId,
      day: addCalendarDays(monday, dayOffset),
      slots,
    });
  await server.sendRequest(headNurse.caller, 'saveSchedule', {
    departmentId,
    weekdays: [...WEEKDAYS],
    slots: [daySlot, nightSlot],
  });
  const substituteIds = await addIds(['Ewa Nowak']);
  await saveDay(2, [{ ...daySlot, staffIds: [...substituteIds, ...dayIds.slice(1)] }, nightSlot]);
  await saveDay(5, [daySlot, { ...nightSlot, staffIds: nightAssistantIds }]);
  return { headNurse, monday, restoreWednesday: () => saveDay(2, [daySlot, nightSlot]) };
}

test('the week of shifts', async ({ hospital, server, openMember, t }) => {
  const { headNurse, restoreWednesday } = await addSchedule(server, hospital);
  const { page } = await openMember(headNurse, { path: '/admin/shifts' });

  await pressButton(page, t('schedule.nextWeek'));
  await captureWithText(page, t('schedule.noNurse'), 'shifts-week');
  await pressButton(page, t('schedule.copy'));
  await captureWithText(page, t('schedule.copySource'), 'shifts-copy');
  await page.keyboard.press('Escape');
  await pressButton(page, t('schedule.add'));
  await captureWithText(page, t('schedule.scope'), 'shifts-add');
  await page.keyboard.press('Escape');

  await page.getByRole('button', { name: 'Ewa Nowak' }).click();
  await captureWithText(page, t('schedule.restoreWeekly'), 'shifts-edit');
  await page.getByRole('checkbox', { name: 'Ben Okoro' }).click();
  await restoreWednesday();
  await pressButton(page, t('common.save'));
  const notice = page.getByText(t('editConflict.title'));
  await expect(notice).toBeVisible();
  await captureScreen(page, 'shifts-edit-conflict', { scrollTarget: notice });
  await pressButton(page, t('editConflict.useSaved'));

  await page.goto('/profile');
  const nextShifts = page.getByText('07:00–19:00').last();
  await expect(nextShifts).toBeVisible();
  await captureScreen(page, 'profile-next-shifts', { scrollTarget: nextShifts });
});

test('a week without shifts', async ({ hospital, openMember, t }) => {
  await hospital.addDepartment({ name: 'Surgery' });
  const { page } = await openMember(await hospital.addAdmin(), { path: '/admin/shifts' });

  await captureWithText(page, t('schedule.emptyTitle'), 'shifts-empty');
});

test('roster import', async ({ hospital, server, openMember, t }) => {
  const { headNurse, monday } = await addSchedule(server, hospital);
  const { page } = await openMember(headNurse, { path: '/admin/shifts' });
  const days = range(14).map((index) => addCalendarDays(monday, index));
  const pattern = ['D', 'D', '', 'N', 'N', '', 'AL'];
  const rows = [...DAY_NURSES, ...NIGHT_NURSES, 'E. Nowak', ''].map((name, rowIndex) => [
    name,
    ...days.map((_, dayIndex) => pattern[(rowIndex + dayIndex) % pattern.length] ?? ''),
  ]);

  // A click that has to retry can scroll containers that a user cannot.
  await expect(getButton(page, t('rosterImport.title'))).toBeEnabled();
  await pressButton(page, t('rosterImport.title'));
  await captureWithText(page, t('rosterImport.previewEmpty'), 'roster-import');
  await chooseRosterFile(page, t, [['Name', ...days], ...rows]);
  await captureWithText(page, t('rosterImport.answerFirst'), 'roster-import-questions');
  await page.getByRole('combobox', { name: 'E. Nowak' }).selectOption({ label: 'Ewa Nowak' });
  await answerRosterCodes(page);
  await expect(getButton(page, t('rosterImport.submit'))).toBeEnabled();
  const scrollTarget = page.getByText(t('rosterImport.problems.noName'));
  await captureScreen(page, 'roster-import-difference', { scrollTarget });
  await pressButton(page, t('rosterImport.submit'));
  await captureWithText(page, t('rosterImport.confirm'), 'roster-import-confirm');
  await pressButton(page, t('rosterImport.confirm'));
  await expect(getButton(page, t('schedule.nextWeek'))).toBeVisible();
  await captureWithText(page, 'Grace Lim', 'shifts-roster-week');
});

test('a roster with an unreadable row', async ({ hospital, server, openMember, t }) => {
  const { headNurse, monday } = await addSchedule(server, hospital);
  const { page } = await openMember(headNurse, { path: '/admin/shifts' });
  await expect(getButton(page, t('rosterImport.title'))).toBeEnabled();
  await pressButton(page, t('rosterImport.title'));

  await chooseRosterFile(page, t, [
    ['Date', 'Shift', 'Name'],
    [monday, '', 'Ben Okoro'],
    ...['Aoife Byrne', 'Deepa Menon', 'Sam Cole', 'Ewa Nowak', 'Carmen Diaz'].map((name) => [
      monday,
      '07:00-19:00',
      name,
    ]),
    ...[...NIGHT_NURSES, 'Ian Walsh'].map((name) => [monday, '19:00-07:00', name]),
  ]);

  const scrollTarget = page.getByText(t('rosterImport.kept'), { exact: true });
  await expect(scrollTarget).toBeVisible();
  await captureScreen(page, 'roster-import-kept', { scrollTarget });
});
