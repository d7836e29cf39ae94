import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { StationPhoneButton } from '../../components/patient/StationPhone';
import { WarningCard } from '../../components/patient/WarningCard';
import { clearBedsideMode } from '../../services/bedside/bedsideMode';
import { runWithErrorToast } from '../../services/feedback/runWithErrorToast';
import type { RoomState } from '../../services/patient/roomState';

interface BedsideStoppedViewProps {
  /** `inactive`: the room, its department or its hospital takes no calls at present. */
  cause: 'revoked' | 'inactive';
  room: RoomState['room'];
  headerButtons?: ReactNode;
}

export function BedsideStoppedView({ cause, room, headerButtons }: BedsideStoppedViewProps) {
  const { t } = useTranslation();
  return (
    <ScreenLayout
      audience="patient"
      title={room?.roomLabel ?? t('patient.landing.title')}
      subtitle={room?.departmentName}
      trailing={headerButtons}
    >
      <WarningCard
        icon={BellOff}
        title={t('bedside.stopped.title')}
        message={t('bedside.stopped.message')}
      />
      <StationPhoneButton phone={room?.stationPhone ?? null} />
      <Card>
        <AppText role="heading" variant="bodyStrong">
          {t('bedside.staff.title')}
        </AppText>
        <AppText tone="muted">{t(`bedside.stopped.${cause}`)}</AppText>
        {cause === 'revoked' && (
          <Button
            size="large"
            variant="outline"
            label={t('bedside.staff.leave')}
            onPress={() => runWithErrorToast(clearBedsideMode)}
          />
        )}
      </Card>
    </ScreenLayout>
  );
}
