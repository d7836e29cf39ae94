import { createPatientCaller } from '../../dev/callers';
import { FakeTranslator } from '../../dev/fakes/FakeTranslator';
import type { Language } from '../../domain/languages';
import type { Call } from '../../domain/model/call';
import { getChatCollections } from '../../functions/src/chat/chatCollections';
import { readRequiredDocument } from '../../functions/src/core/collections';
import type { Caller } from '../../functions/src/core/operations';
import { buildMessageInput } from '../support/chat/messages';
import { expectLog } from '../support/expectLog';
import type { TestHospital, TestStaff } from '../support/TestHospital';
import { createTestServer } from '../support/testServer';

const translator = new FakeTranslator();
const translateSpy = jest.spyOn(translator, 'translate');
const server = createTestServer({ translator });
let hospital: TestHospital;
let nurse: TestStaff;
let patient: Caller & { uid: string };
let call: Call;

async function sendSpanishText(text: string): Promise<string> {
  const input = buildMessageInput(call, text, 'es');
  await server.sendRequest(patient, 'sendMessage', input);
  return input.messageId;
}

function requestTranslation(
  caller: Caller,
  messageId: string | null,
  lang: Language,
  sourceLang: Language | null = null,
) {
  const input = { hospitalId: hospital.id, callId: call.id, messageId, lang, sourceLang };
  return server.sendRequest(caller, 'translateText', input);
}

function readMessage(messageId: string) {
  const { messages } = getChatCollections(hospital.collections.calls.doc(call.id));
  return readRequiredDocument(messages.doc(messageId));
}

beforeEach(async () => {
  hospital = await server.createHospital();
  nurse = await hospital.addStaff();
  patient = createPatientCaller();
  call = await hospital.addCall({ patientSessionId: patient.uid, patientLang: 'es' });
  translateSpy.mockClear();
});

test('sending a message does not wait for the translator', async () => {
  await sendSpanishText('Necesito una manta.');

  expect(translateSpy).not.toHaveBeenCalled();
});

test('readers of two languages each add their own translation', async () => {
  const messageId = await sendSpanishText('Necesito una manta.');

  await Promise.all([
    requestTranslation(nurse.caller, messageId, 'en'),
    requestTranslation(nurse.caller, messageId, 'de'),
  ]);

  expect((await readMessage(messageId)).translations).toEqual({
    en: 'I need a blanket.',
    de: 'Ich brauche eine Decke.',
  });
});

test('a stored translation is not computed again', async () => {
  const messageId = await sendSpanishText('Necesito una manta.');

  await requestTranslation(nurse.caller, messageId, 'en');
  await requestTranslation(nurse.caller, messageId, 'en');

  expect(translateSpy).toHaveBeenCalledTimes(1);
});

test('a failed translation is reported and leaves the original', async () => {
  expectLog(/Translation from es to en failed/);
  const messageId = await sendSpanishText('La ventana está abierta.');

  await expect(requestTranslation(nurse.caller, messageId, 'en')).rejects.toMatchObject({
    code: 'translation_failed',
  });
  expect((await readMessage(messageId)).translations).toEqual({});
});

test('a closed call’s messages can still be translated', async () => {
  const messageId = await sendSpanishText('Necesito una manta.');
  await hospital.collections.calls.doc(call.id).update({ status: 'resolved' });

  await requestTranslation(nurse.caller, messageId, 'en');

  expect((await readMessage(messageId)).translations.en).toBe('I need a blanket.');
});

test('a shared post gets the written reason translated without a PIN', async () => {
  call = await hospital.addCall({ patientLang: 'es', text: 'No alcanzo mi vaso.' });
  const post = await hospital.addSharedPost();

  await requestTranslation(post.caller, null, 'en');

  expect((await hospital.readCall(call.id)).textTranslations).toEqual({
    en: "I can't reach my glass.",
  });
});

test('a reason written in Spanish on an English page is translated from Spanish', async () => {
  call = await hospital.addCall({ patientLang: 'en', text: 'Me duele mucho la cabeza.' });

  await requestTranslation(nurse.caller, null, 'en');

  expect(await hospital.readCall(call.id)).toMatchObject({
    textLang: 'es',
    textTranslations: { en: 'My head hurts a lot.' },
  });
});

test('a text in a language outside the twelve is refused, not translated as another', async () => {
  const messageId = await sendSpanishText('Potrzebuję pomocy, nie mogę wstać z łóżka');

  await expect(requestTranslation(nurse.caller, messageId, 'en')).rejects.toMatchObject({
    code: 'translation_failed',
  });
  expect(await readMessage(messageId)).toMatchObject({ lang: 'unknown', translations: {} });
});

test('a reader who names a reason’s language gets it translated from that language', async () => {
  call = await hospital.addCall({ patientLang: 'en', text: 'Estoy sangrando' });

  await requestTranslation(nurse.caller, null, 'en', 'es');

  expect(await hospital.readCall(call.id)).toMatchObject({
    textLang: 'es',
    textTranslations: { en: 'I am bleeding.' },
  });
});

test('naming the language discards the translations from the wrong one', async () => {
  call = await hospital.addCall({
    text: 'Estoy sangrando',
    textLang: 'pt',
    textTranslations: { en: 'wrong', de: 'falsch' },
  });

  await requestTranslation(nurse.caller, null, 'en', 'es');

  expect((await hospital.readCall(call.id)).textTranslations).toEqual({ en: 'I am bleeding.' });
});

test('a named language that cannot be translated leaves the stored translations', async () => {
  expectLog(/Translation from tr to en failed/);
  const messageId = await sendSpanishText('Necesito una manta.');
  await requestTranslation(nurse.caller, messageId, 'en');

  await expect(requestTranslation(nurse.caller, messageId, 'en', 'tr')).rejects.toMatchObject({
    code: 'translation_failed',
  });
  expect(await readMessage(messageId)).toMatchObject({
    lang: 'es',
    translations: { en: 'I need a blanket.' },
  });
});

test('another patient cannot request a translation', async () => {
  const messageId = await sendSpanishText('Necesito una manta.');

  await expect(requestTranslation(createPatientCaller(), messageId, 'en')).rejects.toMatchObject({
    code: 'forbidden',
  });
});
