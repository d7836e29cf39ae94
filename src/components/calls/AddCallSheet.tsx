import BedDouble from 'lucide-react-native/icons/bed-double';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { canEnterFromRoom } from '../../../domain/calls/enteredCalls';
import { isCallReplacedBy } from '../../../domain/calls/status';
import { REASON_KEYS, type ReasonKey } from '../../../domain/model/call';
import type { ChainType } from '../../../domain/model/chain';
import { useBeds } from '../../hooks/careTeams/useBeds';
import { useIdempotencyKey } from '../../hooks/useIdempotencyKey';
import { useOpenCalls } from '../../hooks/useOpenCalls';
import { useMemberSession, useOwnStaffId } from '../../hooks/useSession';
import { enterCall } from '../../services/calls/enterCall';
import { runWithErrorToast } from '../../services/feedback/runWithErrorToast';
import { showToast } from '../../services/feedback/toast';
import { PendingState } from '../admin/PendingState';
import { Banner } from '../common/Banner';
import { BottomSheet } from '../common/BottomSheet';
import { Button } from '../common/Button';
import { ChipGroup } from '../common/ChipGroup';
import { FieldFrame } from '../common/FieldFrame';
import { ListRow } from '../common/ListRow';
import { ListSection } from '../common/ListSection';
import { SwitchRow } from '../common/SwitchRow';
import { BedChooser } from './BedChooser';
import { REASON_ICONS } from './reasonIcons';

const CALL_TYPES: ChainType[] = ['regular', 'emergency'];

interface AddCallSheetProps {
  /** The departments whose beds are offered. */
  departmentIds: string[];
  /** Skips the choice of a bed. */
  roomId?: string;
  onClose: () => void;
}

/** Records a request that a patient called out or phoned in: first the bed, then type and reason. */
export function AddCallSheet({ departmentIds, roomId: initialRoomId, onClose }: AddCallSheetProps) {
  const { t } = useTranslation();
  const departments = useMemberSession().departments.filter(({ id }) => departmentIds.includes(id));
  const ownStaffId = useOwnStaffId();
  const beds = useBeds(departmentIds);
  const addKey = useIdempotencyKey();
  const [roomId, setRoomId] = useState(initialRoomId);
  const [type, setType] = useState<ChainType>('regular');
  const [reasonKey, setReasonKey] = useState<ReasonKey>('other');
  const [isInRoom, setIsInRoom] = useState(false);

  const bed = beds.data?.find(({ id }) => id === roomId);
  const openCall = useOpenCalls().calls.find(
    (call) => call.roomId === roomId && !isCallReplacedBy(call, type),
  );
  const isRegular = type === 'regular';
  const offersInRoom = isRegular && canEnterFromRoom(openCall, ownStaffId);

  async function submitCall({ id, label }: { id: string; label: string }): Promise<void> {
    const input = addKey({
      roomId: id,
      type,
      reasonKey: isRegular ? reasonKey : null,
      isInRoom: offersInRoom && isInRoom,
    });
    if (!(await runWithErrorToast(() => enterCall(input, label)))) return;
    showToast(t('addCall.added', { room: label }));
    onClose();
  }

  return (
    <BottomSheet
      title={t('addCall.title')}
      subtitle={bed ? t('addCall.hint') : t('help.pickBed')}
      onClose={onClose}
      footer={
        bed && (
          <Button
            size="large"
            variant={isRegular ? 'primary' : 'emergency'}
            label={t('addCall.title')}
            onPress={() => submitCall(bed)}
          />
        )
      }
    >
      {beds.status !== 'ready' && <PendingState sources={[beds]} />}
      {beds.data && !bed && (
        <BedChooser departments={departments} beds={beds.data} onChoose={setRoomId} />
      )}
      {bed && (
        <>
          <ListSection>
            <ListRow
              icon={BedDouble}
              title={bed.label}
              subtitle={
                departments.length > 1
                  ? departments.find(({ id }) => id === bed.departmentId)?.name
                  : undefined
              }
              value={t('addCall.changeBed')}
              onPress={() => setRoomId(undefined)}
            />
          </ListSection>
          {openCall && <Banner tone="primary" message={t('addCall.joinsOpenCall')} />}
          <FieldFrame label={t('addCall.type')}>
            <ChipGroup
              accessibilityLabel={t('addCall.type')}
              options={CALL_TYPES.map((value) => ({ value, label: t(`call.type.${value}`) }))}
              value={type}
              onChange={setType}
            />
          </FieldFrame>
          {isRegular && (
            <FieldFrame label={t('addCall.reason')}>
              <ChipGroup
                accessibilityLabel={t('addCall.reason')}
                options={REASON_KEYS.map((value) => ({
                  value,
                  label: t(`call.reason.${value}`),
                  icon: REASON_ICONS[value],
                }))}
                value={reasonKey}
                onChange={setReasonKey}
              />
            </FieldFrame>
          )}
          {offersInRoom && (
            <SwitchRow
              inset={false}
              title={t('addCall.inRoom')}
              subtitle={t('addCall.inRoomHint')}
              value={isInRoom}
              onValueChange={setIsInRoom}
            />
          )}
        </>
      )}
    </BottomSheet>
  );
}
