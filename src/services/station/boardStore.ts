import { addMinutes } from 'date-fns/addMinutes';
import superjson from 'superjson';
import * as v from 'valibot';
import { createStore } from 'zustand/vanilla';
import type { Snooze } from '../../../domain/alerts/ringing';
import type { Call } from '../../../domain/model/call';
import {
  DEFAULT_BOARD_FILTERS,
  STATUS_FILTERS,
  type BoardFilters,
} from '../../../domain/station/boardFilters';
import { getServerTime } from '../serverClock';
import type { ReadonlyStore } from '../storage/readonlyStore';
import { createStoredValue } from '../storage/storedValue';

/** `memberId` keeps one person's filters from hiding calls from the next user of the device. */
const storedFilters = createStoredValue(
  'wardlight.boardFilters.v1',
  v.object({
    memberId: v.string(),
    filters: v.object({
      status: v.picklist(STATUS_FILTERS),
      hiddenDepartmentIds: v.array(v.string()),
    }),
  }),
  superjson,
);

interface BoardState {
  isFocused: boolean;
  filters: BoardFilters;
  snooze: (Snooze & { endsAt: Date }) | null;
  /** The cancelled emergencies whose notices show, newest first. */
  cancelledCalls: Call[];
}

const store = createStore<BoardState>(() => ({
  isFocused: false,
  filters: DEFAULT_BOARD_FILTERS,
  snooze: null,
  cancelledCalls: [],
}));
export const boardStore: ReadonlyStore<BoardState> = store;

let snoozeTimer: ReturnType<typeof setTimeout> | undefined;

export const setBoardFocused = (isFocused: boolean) => store.setState({ isFocused });
export const endSnooze = () => store.setState({ snooze: null });

export function startSnooze(snooze: Snooze): void {
  clearTimeout(snoozeTimer);
  snoozeTimer = setTimeout(endSnooze, snooze.minutes * 60_000);
  store.setState({ snooze: { ...snooze, endsAt: addMinutes(getServerTime(), snooze.minutes) } });
}

export function saveBoardFilters(memberId: string, filters: BoardFilters): void {
  store.setState({ filters });
  storedFilters.write({ memberId, filters });
}

export async function restoreBoardFilters(memberId: string): Promise<void> {
  const stored = await storedFilters.read();
  const isUnchanged = store.getState().filters === DEFAULT_BOARD_FILTERS;
  if (stored?.memberId === memberId && isUnchanged) store.setState({ filters: stored.filters });
}

export const setCancelledCalls = (cancelledCalls: Call[]) => store.setState({ cancelledCalls });

export function resetBoard(): void {
  clearTimeout(snoozeTimer);
  store.setState(store.getInitialState());
}
