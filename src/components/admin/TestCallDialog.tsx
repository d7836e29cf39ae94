import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import type { Room } from '../../../domain/model/hospital';
import { useStaffSession } from '../../hooks/useSession';
import { getRoomUrl } from '../../services/admin/rooms';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { BottomSheet } from '../common/BottomSheet';
import { Button } from '../common/Button';
import { runWithErrorToast } from '../../services/feedback/runWithErrorToast';
import { RoomQrCode } from './RoomQrCode';

export function TestCallDialog({ room, onClose }: { room: Room; onClose: () => void }) {
  const { t } = useTranslation();
  const department = useStaffSession().departments.find(({ id }) => id === room.departmentId);
  const url = getRoomUrl(room);

  async function openPatientScreen() {
    if (await runWithErrorToast(() => Linking.openURL(url))) onClose();
  }

  return (
    <BottomSheet
      title={t('setupGuide.steps.testCall.title')}
      subtitle={room.label}
      onClose={onClose}
      footer={
        <Button
          variant="outline"
          label={t('setupGuide.testCall.open')}
          onPress={openPatientScreen}
        />
      }
    >
      <RoomQrCode url={url} roomLabel={room.label} />
      <AppText align="center">{t('setupGuide.testCall.instructions')}</AppText>
      <Banner
        tone="warning"
        message={t('setupGuide.testCall.warning', { department: department?.name })}
      />
    </BottomSheet>
  );
}
