import { createStore } from 'zustand/vanilla';
import { hasErrorCode, RequestError } from '../../../domain/errors';
import type { Staff } from '../../../domain/model/staff';
import type { SharedPostActor } from '../../../domain/requests/envelope';
import type { ReadonlyStore } from '../storage/readonlyStore';

/** What the prompt asks a PIN for. */
export interface ActorSubject {
  /** The translated action, with its room if it has one. */
  title: string;
  /** The id of the call or help request. */
  requestId?: string;
  /** False for a person whom the server would refuse. */
  canAct?: (staff: Staff) => boolean;
}

export interface ActorPrompt {
  id: number;
  subject: ActorSubject | undefined;
  /** Rejects, and leaves the prompt open, if the PIN is refused. */
  submitActor(actor: SharedPostActor): Promise<void>;
  dismissPrompt(): void;
}

const store = createStore<{ prompt: ActorPrompt | null }>(() => ({
  prompt: null,
}));

/** The open "Who are you?" prompt. A PIN serves one action and is never stored. */
export const actorPromptStore: ReadonlyStore<{ prompt: ActorPrompt | null }> = store;

let promptCount = 0;

/** Rejects with `pin_required`, which is not shown as an error, if the prompt is dismissed. */
export function runWithSharedPostActor<Result>(
  request: (actor: SharedPostActor) => Promise<Result>,
  subject?: ActorSubject,
): Promise<Result> {
  store.getState().prompt?.dismissPrompt();

  return new Promise((resolve, reject) => {
    const prompt: ActorPrompt = { id: (promptCount += 1), subject, submitActor, dismissPrompt };
    let pendingResult: Promise<Result> | null = null;

    function closePrompt(): void {
      if (store.getState().prompt === prompt) store.setState({ prompt: null });
    }

    async function submitActor(actor: SharedPostActor): Promise<void> {
      const result = request(actor);
      pendingResult = result;
      await result.catch((error: unknown) => {
        pendingResult = null;
        if (hasErrorCode(error, 'wrong_pin', 'pin_locked')) throw error;
      });
      closePrompt();
      resolve(result);
    }

    /** A request that is already under way still reports its outcome. */
    function dismissPrompt(): void {
      closePrompt();
      if (pendingResult) resolve(pendingResult);
      else reject(new RequestError('pin_required', 'The actor prompt was dismissed'));
    }

    store.setState({ prompt });
  });
}
