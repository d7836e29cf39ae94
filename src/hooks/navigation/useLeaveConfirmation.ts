import type { EventArg, NavigationAction } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import {
  requestConfirmation,
  type ConfirmationOptions,
} from '../../services/feedback/confirmation';
import { useUnloadWarning } from '../useUnloadWarning';
import { confirmDiscard } from '../../services/feedback/confirmDiscard';
import { useAppNavigation } from './useAppNavigation';

type RemovalEvent = EventArg<'beforeRemove', true, { action: NavigationAction }>;

/** Asks before the screen is left by any means. The default question is about unsaved changes. */
export function useLeaveConfirmation(isEnabled: boolean, options?: ConfirmationOptions): void {
  const navigation = useAppNavigation();

  const handleRemoval = useEffectEvent(async (event: RemovalEvent) => {
    const { action } = event.data;
    // Only `returnToBoard` sends this action, and an unattended board cannot wait for an answer.
    if (!isEnabled || action.type === 'POP_TO_TOP') return;
    event.preventDefault();
    const isConfirmed = await (options
      ? requestConfirmation({ destructive: true, ...options })
      : confirmDiscard());
    if (isConfirmed) navigation.dispatch(action);
  });

  useUnloadWarning(isEnabled);
  // `usePreventRemove` would render the whole screen a second time whenever `isEnabled` changes.
  useEffect(
    () => navigation.addListener('beforeRemove', (event) => void handleRemoval(event)),
    [navigation],
  );
}
