import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { PIN_LENGTH } from '../../../domain/fields';
import type { Staff } from '../../../domain/model/staff';
import type { LiveData } from '../../hooks/useLiveData';
import { describeError } from '../../i18n/labels';
import type { ActorPrompt } from '../../services/sharedPost/actorPrompt';
import { createThemedStyles } from '../../theme';
import { AlertOverlay } from '../alerts/AlertOverlay';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { BottomSheet } from '../common/BottomSheet';
import { Button } from '../common/Button';
import { ErrorState } from '../common/ErrorState';
import { playHaptic } from '../../services/feedback/haptics';
import { LoadingState } from '../common/LoadingState';
import { PinPad } from './PinPad';
import { StaffPicker } from './StaffPicker';

/** An abandoned sheet must not keep covering the board. */
export const PROMPT_IDLE_TIMEOUT_MS = 30_000;

interface ActorPromptSheetProps {
  prompt: ActorPrompt;
  staff: LiveData<Staff[]>;
}

/** Spares the choice of a name where there is none to make, as for a holder's own call. */
function findSoleActor(candidates: Staff[]): Staff | null {
  const [candidate] = candidates;
  return candidates.length === 1 && candidate?.hasPin ? candidate : null;
}

export function ActorPromptSheet({ prompt, staff }: ActorPromptSheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { subject } = prompt;
  const candidates = staff.data?.filter((member) => subject?.canAct?.(member) ?? true) ?? [];
  const [searchText, setSearchText] = useState('');
  // Undefined until the user chooses, and null after "Not you?".
  const [chosenActor, setChosenActor] = useState<Staff | null>();
  const actor = chosenActor === undefined ? findSoleActor(candidates) : chosenActor;
  const [pin, setPin] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();

  useEffect(() => {
    const timer = setTimeout(prompt.dismissPrompt, PROMPT_IDLE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [prompt, searchText, chosenActor, pin]);

  function selectActor(nextActor: Staff | null) {
    setChosenActor(nextActor);
    setPin('');
    setErrorMessage(undefined);
  }

  function changePin(staffId: string, nextPin: string) {
    setPin(nextPin);
    setErrorMessage(undefined);
    if (nextPin.length < PIN_LENGTH) return;
    prompt.submitActor({ staffId, pin: nextPin }).catch((error: unknown) => {
      playHaptic('error');
      setPin('');
      setErrorMessage(describeError(t, error));
    });
  }

  const isChecking = pin.length === PIN_LENGTH;
  return (
    <BottomSheet
      title={t('sharedPost.whoAreYou')}
      subtitle={actor ? t('sharedPost.enterPin') : t('sharedPost.chooseName')}
      onClose={prompt.dismissPrompt}
      // Hand-over and help ask from inside their own sheet, above which iOS shows no second Modal.
      Overlay={Platform.OS === 'ios' ? AlertOverlay : undefined}
    >
      {subject && <AppText variant="headline">{subject.title}</AppText>}
      {!actor && staff.status === 'loading' && <LoadingState />}
      {!actor && staff.status === 'error' && (
        <ErrorState message={describeError(t, staff.error)} onRetry={staff.retry} />
      )}
      {!actor && staff.status === 'ready' && (
        <StaffPicker
          staff={candidates}
          searchText={searchText}
          onSearchTextChange={setSearchText}
          onSelect={selectActor}
        />
      )}
      {actor && (
        <>
          <View style={styles.actor}>
            <Avatar name={actor.displayName} />
            <AppText variant="bodyStrong" style={styles.name}>
              {actor.displayName}
            </AppText>
            <Button
              variant="outline"
              label={t('sharedPost.notYou')}
              disabled={isChecking}
              onPress={() => selectActor(null)}
            />
          </View>
          <PinPad
            value={pin}
            onChange={(nextPin) => changePin(actor.id, nextPin)}
            error={errorMessage}
            isBusy={isChecking}
          />
        </>
      )}
    </BottomSheet>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radii, sizes }) => ({
  actor: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.md,
    backgroundColor: colors.card,
  },
  name: { flexGrow: 1, flexShrink: 1, flexBasis: sizes.circle.xl },
}));
