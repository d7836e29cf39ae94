import * as v from 'valibot';
import { createStore } from 'zustand/vanilla';

import type { Call } from '../../../domain/model/call';
import type { SenderKind } from '../../../domain/model/message';
import { getMember, isMemberSession, sessionStore } from '../session/sessionStore';
import type { ReadonlyStore } from '../storage/readonlyStore';
import { createListSchema, createStoredValue } from '../storage/storedValue';

const MAX_MARKER_COUNT = 100;

/** How many of the other side's messages this device has shown to one reader of one call. */
const readMarkerSchema = v.object({
  callId: v.string(),
  readerId: v.string(),
  readCount: v.number(),
});
type ReadMarker = v.InferOutput<typeof readMarkerSchema>;

const storedMarkers = createStoredValue(
  'wardlight.chatReadMarkers',
  createListSchema(readMarkerSchema),
);

const store = createStore<{ markers: ReadMarker[] | null }>(() => ({
  markers: null,
}));

/** Newest first. Null until storage has been read. */
export const readMarkerStore: ReadonlyStore<{ markers: ReadMarker[] | null }> = store;

/** Staff take turns on one phone, and each has their own unread count. */
function getReaderId(readerKind: SenderKind): string {
  const { session } = sessionStore.getState();
  return readerKind === 'staff' && isMemberSession(session) ? getMember(session).id : readerKind;
}

function isMarkerOf(marker: ReadMarker, call: Call, readerKind: SenderKind): boolean {
  return marker.callId === call.id && marker.readerId === getReaderId(readerKind);
}

function getIncomingCount(call: Call, readerKind: SenderKind): number {
  if (readerKind === 'patient') return call.staffMessageCount;
  // A further written reason is also a message, but staff read it on the call itself.
  const reasonCount = call.addedReasons.filter(({ messageId }) => messageId !== null).length;
  return call.patientMessageCount - reasonCount;
}

export function countUnreadMessages(
  markers: ReadMarker[],
  call: Call,
  readerKind: SenderKind,
): number {
  const readCount = markers.find((marker) => isMarkerOf(marker, call, readerKind))?.readCount ?? 0;
  return Math.max(0, getIncomingCount(call, readerKind) - readCount);
}

let restorePromise: Promise<void> | undefined;

export function restoreReadMarkers(): Promise<void> {
  return (restorePromise ??= storedMarkers
    .read()
    .then((markers) => store.setState({ markers: markers ?? [] })));
}

export async function markChatRead(call: Call, readerKind: SenderKind): Promise<void> {
  await restoreReadMarkers();
  const previousMarkers = store.getState().markers ?? [];
  if (countUnreadMessages(previousMarkers, call, readerKind) === 0) return;

  const markers = [
    {
      callId: call.id,
      readerId: getReaderId(readerKind),
      readCount: getIncomingCount(call, readerKind),
    },
    ...previousMarkers.filter((marker) => !isMarkerOf(marker, call, readerKind)),
  ].slice(0, MAX_MARKER_COUNT);
  store.setState({ markers });
  storedMarkers.write(markers);
}
