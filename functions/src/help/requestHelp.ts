import { once } from 'es-toolkit';
import * as v from 'valibot';
import { isSender, UNCLOSED_HELP_STATUSES } from '../../../domain/help/helpState';
import { findRepeatedRequest, repeatRequest, startRequest } from '../../../domain/help/sending';
import type { HelpRequest } from '../../../domain/model/helpRequest';
import type { HelpInput, HelpResults } from '../../../domain/requests/help';
import { deliverAlert } from '../alerts/outbox';
import { requireActingStaff, requireMember } from '../core/authorization';
import {
  getCollection,
  reportInvalidDocument,
  type HospitalCollections,
} from '../core/collections';
import type { RequestContext } from '../core/operations';
import {
  runOptimisticTransaction,
  type OptimisticTransaction,
} from '../core/optimisticTransaction';
import { enforceRateLimit, RATE_LIMITS } from '../core/rateLimit';
import { getActor, type HelpContext } from './helpContext';
import { readLocation } from './locations';
import { createHelpDirectory, writeHelpUpdate } from './updateHelpRequest';

const MAX_STORED_KEY_COUNT = 20;

/** One for each sender. Every request writes it, so two taps at once cannot both create a request. */
const helpSenderSchema = v.object({
  id: v.string(),
  recentRequests: v.array(v.object({ idempotencyKey: v.string(), helpRequestId: v.string() })),
});

export function getHelpSenders({ hospital }: HospitalCollections) {
  return getCollection(hospital, 'helpSenders', helpSenderSchema);
}

async function readOwnRequests(
  transaction: OptimisticTransaction,
  { collections, staff }: HelpContext,
  senderId: string,
): Promise<HelpRequest[]> {
  const activeRequests = collections.helpRequests.where('status', 'in', UNCLOSED_HELP_STATUSES);
  const query = staff
    ? activeRequests.where('fromStaffId', '==', senderId)
    : activeRequests.where('sharedPostId', '==', senderId);
  const requests = await transaction.query(query).catch(reportInvalidDocument);
  return requests?.filter((request) => isSender(request, senderId)) ?? [];
}

export async function requestHelp(
  requestContext: RequestContext,
  input: HelpInput<'requestHelp'>,
): Promise<HelpResults['requestHelp']> {
  const { level, idempotencyKey } = input;
  const isCritical = level === 'critical_all';
  const context = await (isCritical ? requireMember : requireActingStaff)(requestContext);
  const { collections, hospitalId, staff, sharedPost } = context;
  const sender = getActor(context);
  const location = await readLocation(context, input);
  const senderReference = getHelpSenders(collections).doc(sender.id);
  // A new Critical has its own counter, which repeats and lower levels cannot use up.
  const countRequest = once((isNewCritical: boolean) =>
    enforceRateLimit(
      context,
      RATE_LIMITS[isNewCritical ? 'newCritical' : 'helpRequest'],
      sender.id,
    ),
  );

  const { helpRequestId, pendingSend } = await runOptimisticTransaction(
    context.database,
    async (transaction) => {
      const recentRequests = (await transaction.get(senderReference))?.recentRequests ?? [];
      const retried = recentRequests.find((recent) => recent.idempotencyKey === idempotencyKey);
      if (retried) return { helpRequestId: retried.helpRequestId, pendingSend: null };

      const ownRequests = await readOwnRequests(transaction, context, sender.id);
      const previous = findRepeatedRequest(ownRequests, location, level) ?? null;
      await countRequest(isCritical && previous?.level !== 'critical_all');

      const now = context.getCurrentTime();
      const directory = createHelpDirectory(collections, location, now);
      const fields = {
        ...location,
        id: collections.helpRequests.doc().id,
        hospitalId,
        level,
        fromStaffId: staff?.id ?? null,
        fromStaffName: sender.displayName,
        sharedPostId: sharedPost?.id ?? null,
      };
      const update = await (previous
        ? repeatRequest(previous, level, directory, now)
        : startRequest(fields, directory, now));

      const newEntry = { idempotencyKey, helpRequestId: update.request.id };
      transaction.set(senderReference, {
        id: sender.id,
        recentRequests: [...recentRequests, newEntry].slice(-MAX_STORED_KEY_COUNT),
      });
      return {
        helpRequestId: update.request.id,
        pendingSend: await writeHelpUpdate(transaction, context, previous, update, sender),
      };
    },
  );
  await deliverAlert(context, pendingSend);
  return { helpRequestId };
}
