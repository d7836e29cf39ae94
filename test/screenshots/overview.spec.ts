import { addCalendarDays, getLocalDay } from '../../domain/calendarDays';
import { captureScreen } from '../support/browser/captureScreen';
import { expect, test } from '../support/browser/fixtures';
import { addCountedCalls } from '../support/browser/reports';
import { listWardCalls } from '../support/closedCalls';

test('the overview of a busy hospital', async ({ hospital, server, openMember, t }) => {
  const { timeZone } = hospital.document;
  const today = getLocalDay(new Date(), timeZone);
  const lastDay = addCalendarDays(today, -1);
  await addCountedCalls(hospital, listWardCalls({ lastDay, dayCount: 1, callCount: 60, timeZone }));
  await hospital.collections.hospital.update({ sheetsPrintedAt: new Date() });
  await hospital.addDepartment({ name: 'Orthopaedic and trauma surgery' });
  await hospital.addStaff({ status: 'pending', device: 'none', onShift: false });
  await hospital.addStaff({ device: 'none' });
  const nurse = await hospital.addStaff();
  const admin = await hospital.addAdmin({ departmentIds: [], onShift: false });
  await hospital.addCall({ type: 'emergency' });
  const heldCall = await hospital.addCall();
  await server.sendRequest(nurse.caller, 'acceptCall', { callId: heldCall.id });
  await server.sendRequest(admin.caller, 'saveScheduleDay', {
    departmentId: hospital.department.id,
    day: today,
    slots: [{ start: '00:00', end: '23:59', staffIds: [nurse.id] }],
  });

  const { page } = await openMember(admin, { path: '/admin' });

  await expect(page.getByText(t('overview.untested', { number: 1 }))).toBeVisible();
  await expect(page.getByText(t('overview.urgent', { number: 1 }))).toBeVisible();
  await captureScreen(page, 'admin-overview');
});
