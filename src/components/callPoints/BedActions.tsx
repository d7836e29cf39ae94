import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Tablet from 'lucide-react-native/icons/tablet';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import type { HelpLocation } from '../../../domain/model/helpRequest';
import type { CallPoint } from '../../../domain/requests/callPoints';
import { useAppNavigation } from '../../hooks/navigation/useAppNavigation';
import { useStaffSession } from '../../hooks/useSession';
import { useLanguage } from '../../i18n/useLanguage';
import { startCallPointTest } from '../../services/callPoints/callPoints';
import { openHelpSheetAtBed } from '../../services/calls/helpSheet';
import { runWithErrorToast } from '../../services/feedback/runWithErrorToast';
import { ListRow } from '../common/ListRow';
import { ListSection } from '../common/ListSection';
import { usePressProgress } from '../common/usePressProgress';
import { describeLastTest } from './callPointLabels';
import { TestOutcome } from './TestOutcome';

interface BedActionsProps {
  roomCode: string;
  callPoint: CallPoint;
  helpLocation: HelpLocation;
  /** The user's running test of this call point, which may be from before a reload. */
  openTestId: string | undefined;
}

export function BedActions({ roomCode, callPoint, helpLocation, openTestId }: BedActionsProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useAppNavigation();
  const { hospital } = useStaffSession();
  const [startedTestId, setStartedTestId] = useState<string>();
  const testId = openTestId ?? startedTestId;
  const { isPending, handlePress: startTest } = usePressProgress(() =>
    runWithErrorToast(async () =>
      setStartedTestId((await startCallPointTest({ roomCode })).callId),
    ),
  );

  return (
    <>
      {testId && <TestOutcome callId={testId} />}
      <ListSection>
        <ListRow
          icon={Megaphone}
          tone="emergency"
          title={t('atBed.help')}
          onPress={() => openHelpSheetAtBed(helpLocation)}
        />
        <ListRow
          icon={ClipboardCheck}
          title={t('callPoints.test')}
          subtitle={describeLastTest(t, callPoint, language, hospital.timeZone)}
          disabled={openTestId !== undefined}
          trailing={isPending && <ActivityIndicator aria-hidden />}
          onPress={startTest}
        />
        <ListRow
          icon={Tablet}
          title={t('bedside.setup.title')}
          onPress={() => navigation.navigate('BedsideSetup', { roomCode })}
        />
      </ListSection>
    </>
  );
}
