import { useEffect } from 'react';
import { useStore } from 'zustand';
import { returnToBoard } from '../../hooks/navigation/returnToBoard';
import { useLiveQuery } from '../../hooks/useLiveData';
import { useMemberSession } from '../../hooks/useSession';
import { playbackStore } from '../../services/chat/voicePlayback';
import { getMemberDepartmentIds } from '../../services/session/sessionStore';
import { actorPromptStore } from '../../services/sharedPost/actorPrompt';
import { reportUserInput, subscribeToIdleTimeout } from '../../services/sharedPost/idleTimeout';
import { buildColleagueQuery } from '../../services/staff/staff';
import { ActorPromptSheet } from './ActorPromptSheet';

/**
 * Returns an idle post to its board, and shows "Who are you?". It listens to the staff list all the
 * time, so that the sheet opens filled.
 */
export function SharedPostHost() {
  const session = useMemberSession();
  const prompt = useStore(actorPromptStore, (state) => state.prompt);
  const staff = useLiveQuery(
    buildColleagueQuery(session.hospital.id, getMemberDepartmentIds(session)),
  );

  useEffect(() => subscribeToIdleTimeout(returnToBoard), []);
  useEffect(() => playbackStore.subscribe(reportUserInput), []);
  useEffect(() => () => actorPromptStore.getState().prompt?.dismissPrompt(), []);

  return prompt && <ActorPromptSheet key={prompt.id} prompt={prompt} staff={staff} />;
}
