import { URGENT_COOLDOWN_SECONDS } from '../../domain/limits';
import type { MessageContent } from '../../domain/requests/chat';
import { runBeforeNextCommit } from '../support/beforeNextCommit';
import { createChatScenario, type ChatScenario } from '../support/chat/chatScenario';
import { createTestServer } from '../support/testServer';

const CANNOT_BREATHE: MessageContent = { kind: 'quick_reply', key: 'cannot_breathe' };

const server = createTestServer();
let chat: ChatScenario;

beforeEach(async () => {
  chat = await createChatScenario(server);
});

function takeAlertedTokens(): string[] {
  return server.pushSender.drainDeliveries().map(({ token }) => token);
}

describe('notifications', () => {
  test('reach the call’s recipients while it has no holder', async () => {
    await chat.sendMessage(chat.patient, 'Hi');

    expect(takeAlertedTokens().sort()).toEqual([chat.nurse.token, chat.colleague.token].sort());
  });

  test('reach only the holder of an accepted call', async () => {
    await chat.updateCall({ status: 'accepted', holderStaffId: chat.nurse.id });

    await chat.sendMessage(chat.patient, 'Hi');

    expect(server.pushSender.drainDeliveries()).toMatchObject([
      { token: chat.nurse.token, kind: 'message', callId: chat.call.id, loud: false },
    ]);
  });

  test('skip a recipient who has been deactivated', async () => {
    await chat.hospital.collections.staff.doc(chat.colleague.id).update({ status: 'disabled' });

    await chat.sendMessage(chat.patient, 'Hi');

    expect(takeAlertedTokens()).toEqual([chat.nurse.token]);
  });

  test('are not sent for a staff message', async () => {
    await chat.sendMessage(chat.nurse.caller, 'Coming');

    expect(takeAlertedTokens()).toEqual([]);
  });
});

describe('"I can’t breathe"', () => {
  const takeUrgentAlerts = () =>
    server.pushSender.drainDeliveries().filter(({ type }) => type === 'urgent_worse');

  test('raises the urgent alert', async () => {
    await chat.sendMessage(chat.patient, CANNOT_BREATHE);

    expect(takeUrgentAlerts()).toContainEqual(
      expect.objectContaining({ token: chat.nurse.token, loud: true }),
    );
  });

  test('is delivered without a second alert during the cooldown', async () => {
    await chat.sendMessage(chat.patient, CANNOT_BREATHE);
    takeUrgentAlerts();

    await chat.sendMessage(chat.patient, CANNOT_BREATHE);

    expect(await chat.readMessages()).toHaveLength(2);
    expect(takeUrgentAlerts()).toEqual([]);
  });

  test('raises no second alert when the cooldown ends during its commit', async () => {
    await chat.sendMessage(chat.patient, CANNOT_BREATHE);
    takeUrgentAlerts();
    runBeforeNextCommit(() => {
      server.clock.advanceSeconds(URGENT_COOLDOWN_SECONDS);
      return chat.sendMessage(chat.patient, 'Hurry');
    });

    await chat.sendMessage(chat.patient, CANNOT_BREATHE);

    expect(takeUrgentAlerts()).toEqual([]);
  });

  test('raises the alert even above the message rate limit', async () => {
    await chat.exhaustRateLimit();

    await expect(chat.sendMessage(chat.patient, CANNOT_BREATHE)).rejects.toMatchObject({
      code: 'rate_limited',
    });
    expect(await chat.hospital.readCall(chat.call.id)).toMatchObject({ type: 'urgent_worse' });
  });
});
