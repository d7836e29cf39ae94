import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useLiveQuery } from '../../hooks/useLiveData';
import { useMemberSession } from '../../hooks/useSession';
import { getMemberDepartmentIds } from '../../services/session/sessionStore';
import { actorPromptStore } from '../../services/sharedPost/actorPrompt';
import { buildColleagueQuery } from '../../services/staff/staff';
import { ActorPromptSheet } from './ActorPromptSheet';

/** Shows "Who are you?". It listens to the staff list all the time, so the sheet opens filled. */
export function SharedPostHost() {
  const session = useMemberSession();
  const prompt = useStore(actorPromptStore, (state) => state.prompt);
  const staff = useLiveQuery(
    buildColleagueQuery(session.hospital.id, getMemberDepartmentIds(session)),
  );

  useEffect(() => () => actorPromptStore.getState().prompt?.dismissPrompt(), []);

  return prompt && <ActorPromptSheet key={prompt.id} prompt={prompt} staff={staff} />;
}
