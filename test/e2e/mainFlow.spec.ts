import type { Page } from '@playwright/test';
import { addDepartment, addRoom, printRoomSheet } from '../support/browser/adminSteps';
import { expectRingingSound } from '../support/browser/alerts';
import type { Client } from '../support/browser/clients';
import { pressButton } from '../support/browser/controls';
import { expect, test as baseTest } from '../support/browser/fixtures';
import { createHospital, createNurse, signInAndStartShift } from '../support/browser/wardSetup';

interface Ward {
  /** The patient's page, opened from the printed QR code. */
  patientPage: Page;
  addNurse: (name: string) => Promise<Client>;
}

const test = baseTest.extend<{ ward: Ward }>({
  ward: async ({ openClient, t }, use) => {
    const admin = await openClient();
    const hospitalCode = await createHospital(admin.page, 'Riverside General');
    await pressButton(admin.page, /^Add a department/);
    await addDepartment(admin.page, t, 'Cardiology');
    await addRoom(admin.page, t, '204 B');
    const patient = await openClient({ path: await printRoomSheet(admin.page, t, '204 B') });
    await admin.page.goto('/admin/staff');

    await use({
      patientPage: patient.page,
      addNurse: async (name) => {
        await createNurse(admin.page, name);
        const nurse = await openClient();
        await signInAndStartShift(nurse.page, hospitalCode, name);
        return nurse;
      },
    });
  },
});

async function callForWater(page: Page) {
  await pressButton(page, /^Regular call/);
  await pressButton(page, 'Water');
}

function expectCompletedStep(page: Page, step: string) {
  return expect(page.getByRole('listitem', { name: `${step}: done` })).toBeVisible();
}

function acceptIncomingAlert(page: Page) {
  return page.getByTestId('incoming-alert').getByRole('button', { name: 'Accept' }).click();
}

test('acceptance 1: on an empty install, a printed room QR code opens the landing screen', async ({
  ward: { patientPage },
}) => {
  await expect(patientPage.getByRole('heading', { name: '204 B' })).toBeVisible();
  await expect(patientPage.getByText(/Cardiology.*Riverside General/)).toBeVisible();
  await expect(patientPage.getByRole('button', { name: /^Emergency/ })).toBeVisible();
});

test('acceptance 2: a call for water shows "Alert sent" and rings the nurse with the regular sound', async ({
  ward,
}) => {
  const maria = await ward.addNurse('Maria');

  await callForWater(ward.patientPage);

  await expectCompletedStep(ward.patientPage, 'Alert sent');
  await expectRingingSound(maria.page, 'regular');
  await expectCompletedStep(ward.patientPage, 'Alert received');
});

test('acceptance 3: the patient sees who accepted', async ({ ward }) => {
  const maria = await ward.addNurse('Maria');
  await callForWater(ward.patientPage);

  await acceptIncomingAlert(maria.page);

  await expectCompletedStep(ward.patientPage, 'A nurse accepted the call');
  await expect(ward.patientPage.getByText('Maria will come to you').first()).toBeVisible();
});

test('acceptance 3: a second nurse who accepts sees "Already accepted"', async ({ ward }) => {
  const maria = await ward.addNurse('Maria');
  const tom = await ward.addNurse('Tom');
  await callForWater(ward.patientPage);
  // Tom taps while the call is still open, and his request reaches the server after Maria's.
  const mariaAccepted = expectCompletedStep(ward.patientPage, 'A nurse accepted the call');
  await tom.page.route('**/handleCallRequest', async (route) => {
    if (route.request().postData()?.includes('acceptCall')) await mariaAccepted;
    await route.continue();
  });
  await acceptIncomingAlert(tom.page);

  await acceptIncomingAlert(maria.page);

  await mariaAccepted;
  await expect(tom.page.getByText('Already accepted by Maria')).toBeVisible();
});

test('acceptance 4: "I’m with the patient" shows the patient "The nurse is with you"', async ({
  ward,
}) => {
  const maria = await ward.addNurse('Maria');
  await callForWater(ward.patientPage);
  await acceptIncomingAlert(maria.page);

  await pressButton(maria.page, 'I’m with the patient');

  await expectCompletedStep(ward.patientPage, 'The nurse is with you');
});
