import { findUnsentCall, isRefusal, type RoomState } from '../../services/patient/roomState';

/** Where the patient has navigated. `home` resolves to a view by the call's state. */
export type RoomPage = 'home' | 'landing' | 'reason' | 'write' | 'language' | 'chat';

type RoomView =
  Exclude<RoomPage, 'home'> | 'not_found' | 'suspended' | 'unsent' | 'status' | 'outcome';

export const PARENT_PAGES: Record<RoomPage, RoomPage | null> = {
  home: null,
  landing: 'home',
  reason: 'home',
  write: 'reason',
  language: 'home',
  chat: 'home',
};

function getHomeView(state: RoomState): RoomView {
  if (state.isSuspended) return 'suspended';
  if (isRefusal(state.outcome)) return 'outcome';
  if (state.delivery === 'expired') return 'unsent';
  // A call outlasts the replacement of its room's code.
  if (state.activeCall) return 'status';
  if (findUnsentCall(state)) return 'unsent';
  if (state.outcome) return 'outcome';
  return state.roomLookup === 'not_found' ? 'not_found' : 'landing';
}

/** The view for `page`, or the home view when the call's state no longer allows that page. */
export function selectRoomView(state: RoomState, page: RoomPage): RoomView {
  const homeView = getHomeView(state);
  switch (page) {
    case 'home':
      return homeView;
    case 'language':
      return page;
    case 'chat':
      return homeView === 'status' || (state.lastCall && homeView !== 'unsent') ? page : homeView;
    case 'landing':
    case 'reason':
    case 'write':
      return homeView === 'not_found' || homeView === 'suspended' ? homeView : page;
  }
}
