import { expect, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import type { BedsideDevice } from '../../../domain/model/bedsideDevice';
import { getBedsideDevices } from '../../../functions/src/bedside/deviceDocuments';
import { readQuery } from '../../../functions/src/core/collections';
import type { TestHospital } from '../TestHospital';
import type { Client } from './clients';
import { pressButton } from './controls';
import { getRegularCallButton } from './patientPage';

/** Longer than the heartbeat interval, and than the time for which a finished call shows. */
export const HEARTBEAT_JUMP_MS = 30_000;

export async function readBedsideDevice(hospital: TestHospital): Promise<BedsideDevice> {
  const query = getBedsideDevices(hospital.collections).where('roomId', '==', hospital.room.id);
  const [device] = await readQuery(query);
  if (!device) throw new Error(`Room ${hospital.room.id} has no bedside device`);
  return device;
}

/** Opens the set-up of the default room, under a clock that the test can advance. */
export async function openBedsideSetup({ page }: Client, hospital: TestHospital): Promise<void> {
  await page.clock.install();
  await page.goto(`/bedside/${hospital.room.roomCode}`);
}

/** Submits the set-up, and waits for the first heartbeat. */
export async function startBedsideMode(page: Page, t: TFunction, hospital: TestHospital) {
  await pressButton(page, t('bedside.setup.submit'));
  await expect(getRegularCallButton(page)).toBeVisible();
  await expect(page.getByRole('heading', { name: hospital.room.label })).toBeVisible();
}

export async function writeReason(page: Page, t: TFunction, text: string): Promise<void> {
  await getRegularCallButton(page).click();
  await pressButton(page, t('patient.reason.write'));
  await page.getByRole('textbox').fill(text);
}
