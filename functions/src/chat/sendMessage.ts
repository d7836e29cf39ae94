import { requireOpenCall } from '../../../domain/calls/staffActions';
import { isCallWaiting } from '../../../domain/calls/status';
import { URGENT_QUICK_REPLY_KEY } from '../../../domain/chat/quickReplies';
import { hasErrorCode } from '../../../domain/errors';
import type { Call } from '../../../domain/model/call';
import type { Message } from '../../../domain/model/message';
import type { Staff } from '../../../domain/model/staff';
import type { SendMessageInput } from '../../../domain/requests/chat';
import { deliverAlert, enqueueAlert, type NewAlert } from '../alerts/outbox';
import { reportFeelingWorse } from '../calls/patientActions';
import { requireActingStaff } from '../core/authorization';
import { getHospitalCollections, readDocument } from '../core/collections';
import { deriveId } from '../core/derivedIds';
import type { RequestContext } from '../core/operations';
import { runOptimisticTransaction } from '../core/optimisticTransaction';
import { enforceRateLimit, RATE_LIMITS } from '../core/rateLimit';
import { readActiveStaff } from '../core/staffLookup';
import { requireChatAccess, type ChatAccess } from './chatAccess';
import { getChatCollections } from './chatCollections';
import { buildContentFields, requireValidContent } from './messageContent';
import { updateMessageCount } from './messageCounts';

/** The holder, or everyone alerted so far while nobody has accepted the call. */
function readRecipients({ database }: RequestContext, call: Call): Promise<Staff[]> {
  const staffIds =
    call.holderStaffId === null || isCallWaiting(call)
      ? call.alertedStaffIds
      : [call.holderStaffId];
  return readActiveStaff(getHospitalCollections(database, call.hospitalId), staffIds);
}

function buildMessageAlert(call: Call, messageId: string, recipients: Staff[]): NewAlert {
  return {
    hospitalId: call.hospitalId,
    departmentId: call.departmentId,
    recipients,
    payload: {
      alertId: deriveId('message', call.id, messageId),
      kind: 'message',
      callId: call.id,
      helpRequestId: null,
      type: 'regular',
      loud: false,
      roomLabel: call.roomLabel,
    },
  };
}

async function raiseUrgentAlert(
  context: RequestContext,
  { hospitalId, callId, messageId }: SendMessageInput,
): Promise<void> {
  try {
    await reportFeelingWorse(context, { hospitalId, callId, idempotencyKey: messageId });
  } catch (error) {
    // Within the cooldown, staff already have an urgent alert and need only the message.
    if (!hasErrorCode(error, 'urgent_cooldown')) throw error;
  }
}

/** A patient counts by room, because sessions are free. The sender's limit protects the hospital's. */
async function enforceVoiceLimits(context: RequestContext, { call, staff }: ChatAccess) {
  await enforceRateLimit(context, RATE_LIMITS.voiceMessage, staff?.id ?? call.roomId);
  await enforceRateLimit(context, RATE_LIMITS.hospitalVoiceMessage, call.hospitalId);
}

/** Stores a message for the authenticated sender. A repeated `messageId` changes nothing. */
export async function sendMessage(context: RequestContext, input: SendMessageInput): Promise<void> {
  const { content, messageId } = input;
  const access = await requireChatAccess(context, input, requireActingStaff);
  const { call, callReference, staff } = access;
  const senderKind = staff === null ? 'patient' : 'staff';
  requireValidContent(content, senderKind);

  const { messages, voiceFiles } = getChatCollections(callReference);
  const messageReference = messages.doc(messageId);
  if ((await readDocument(messageReference)) === undefined) {
    requireOpenCall(call);
    // The urgent alert is idempotent and comes first, so the rate limit never blocks it.
    if (content.kind === 'quick_reply' && content.key === URGENT_QUICK_REPLY_KEY) {
      await raiseUrgentAlert(context, input);
    }
    await enforceRateLimit(context, RATE_LIMITS.message, access.participantId);
    if (content.kind === 'voice') await enforceVoiceLimits(context, access);
  }
  const pendingSend = await runOptimisticTransaction(context.database, async (transaction) => {
    const [storedMessage, recipients] = await Promise.all([
      transaction.get(messageReference),
      senderKind === 'patient' ? readRecipients(context, call) : [],
    ]);
    if (storedMessage !== undefined) return null;

    const message: Message = {
      id: messageId,
      callId: call.id,
      senderKind,
      staffId: staff?.id ?? null,
      staffName: staff?.displayName ?? null,
      ...(await buildContentFields(input)),
      translations: {},
      createdAt: context.getCurrentTime(),
    };
    transaction.create(messageReference, message);
    if (content.kind === 'voice') {
      const audio = Buffer.from(content.audioBase64, 'base64');
      transaction.create(voiceFiles.doc(messageId), { id: messageId, audio });
      const { voiceFileId, voiceSummary } = message;
      // A further spoken reason stays in the chat and never replaces the first.
      if (content.isCallReason && call.voiceFileId === null) {
        transaction.update(callReference, { voiceFileId, voiceSummary });
      }
    }
    return enqueueAlert(transaction, context, buildMessageAlert(call, messageId, recipients));
  });
  await deliverAlert(context, pendingSend);
  await updateMessageCount(context.database, callReference, senderKind);
}
