import { expect, type Locator, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { createPatientCaller } from '../../../dev/callers';
import { MAX_CALLS_PER_ROOM } from '../../../domain/limits';
import type { Call, ReasonKey } from '../../../domain/model/call';
import { readQuery } from '../../../functions/src/core/collections';
import type { TestHospital } from '../TestHospital';
import type { BrowserServer } from './browserServer';

type Step = 'sent' | 'received' | 'accepted' | 'with_patient';

export function getEmergencyButton(page: Page): Locator {
  return page.getByTestId('call-button-emergency');
}

export function getRegularCallButton(page: Page): Locator {
  return page.getByTestId('call-button-primary');
}

/** Every step's text is always on screen; only its accessible name says that it is done. */
export function getCompletedStep(page: Page, t: TFunction, step: Step): Locator {
  const name = t('patient.steps.completed', { step: t(`patient.steps.${step}`) });
  return page.getByRole('listitem', { name });
}

export async function tapRegularCall(page: Page, t: TFunction, reasonKey: ReasonKey = 'water') {
  await getRegularCallButton(page).click();
  await page.getByRole('button', { name: t(`call.reason.${reasonKey}`), exact: true }).click();
}

export async function cancelCall(page: Page, t: TFunction): Promise<void> {
  await page.getByRole('button', { name: t('call.action.cancelled') }).click();
  await page.getByRole('button', { name: t('patient.cancel.confirm') }).click();
}

export function readCalls(hospital: TestHospital): Promise<Call[]> {
  return readQuery(hospital.collections.calls.orderBy('createdAt'));
}

/** Calls for water, waits for the acknowledgement and returns the call's id. */
export async function placeRegularCall(page: Page, t: TFunction, hospital: TestHospital) {
  await tapRegularCall(page, t);
  await expect(getCompletedStep(page, t, 'sent')).toBeVisible();
  const call = (await readCalls(hospital)).at(-1);
  if (call === undefined) throw new Error('The page shows "sent", but the hospital has no call');
  return call.id;
}

/** Uses up the default room's limit of regular calls, each from a session of its own. */
export async function exhaustRoomLimit(
  server: BrowserServer,
  hospital: TestHospital,
): Promise<void> {
  for (let index = 0; index < MAX_CALLS_PER_ROOM; index++) {
    await server.sendRequest(createPatientCaller(), 'createCall', {
      roomCode: hospital.room.roomCode,
      idempotencyKey: `earlier-call-${index}`,
      type: 'regular',
      reasonKey: 'water',
      text: null,
      lang: 'en',
    });
  }
}
