import { randomUUID } from 'node:crypto';
import { expect, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { createPatientCaller } from '../../../dev/callers';
import type { OperationInput } from '../../../domain/requests/endpoints';
import type { BrowserServer } from './browserServer';
import { getPlayingSounds } from './sounds';

type CallInput = OperationInput<'handleCallRequest', 'createCall'>;

/** Calls as a patient, by default a new one, so that the alerts are real. */
export async function createPatientCall(
  server: BrowserServer,
  { roomCode }: { roomCode: string },
  { type = 'regular', reasonKey = 'water', text = null, lang = 'en' }: Partial<CallInput> = {},
  patient = createPatientCaller(),
) {
  const { hospitalId, callId } = await server.sendRequest(patient, 'createCall', {
    roomCode,
    idempotencyKey: randomUUID(),
    type,
    reasonKey: type === 'regular' ? reasonKey : null,
    text,
    lang,
  });
  return { patient, hospitalId, callId };
}

/** For My calls, on shift: the device is registered and listening once this resolves. */
export async function waitUntilAlertsWork(page: Page, t: TFunction): Promise<void> {
  await expect(page.getByText(t('shiftStatus.working'))).toBeVisible();
}

export async function expectRingingSound(page: Page, sound: string | null): Promise<void> {
  await expect.poll(() => getPlayingSounds(page)).toEqual(sound === null ? [] : [sound]);
}
