import Printer from 'lucide-react-native/icons/printer';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Room } from '../../../domain/model/hospital';
import { roomFieldsSchema } from '../../../domain/requests/hospital';
import { EditConflictContext } from '../../context/EditConflictContext';
import { useEditBaseline } from '../../hooks/useEditBaseline';
import { useRequestForm } from '../../hooks/useRequestForm';
import { useAssignmentOptions } from '../../hooks/useAssignmentOptions';
import {
  deleteRoom,
  formatRoomCode,
  getRoomUrl,
  replaceRoomCode,
  updateRoom,
} from '../../services/admin/rooms';
import { createThemedStyles } from '../../theme';
import { SubmitSection } from '../auth/SubmitSection';
import { AppText } from '../common/AppText';
import { BottomSheet } from '../common/BottomSheet';
import { Button } from '../common/Button';
import { FormSelectField } from '../common/FormSelectField';
import { FormSwitchRow } from '../common/FormSwitchRow';
import { FormTextField } from '../common/FormTextField';
import { runDestructiveAction } from '../../services/feedback/runWithErrorToast';
import { showToast } from '../../services/feedback/toast';
import { ButtonRow } from './ButtonRow';
import { RoomQrCode } from './RoomQrCode';

interface RoomEditorProps {
  room: Room;
  onClose: () => void;
  onPrint: () => void;
}

export function RoomEditor({ room, onClose, onPrint }: RoomEditorProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { departmentOptions } = useAssignmentOptions();
  const { id: roomId, label, departmentId, active } = room;
  const savedValues = { label, departmentId, active };
  const { conflicts, saveEdit } = useEditBaseline(savedValues);
  const form = useRequestForm({
    schema: roomFieldsSchema,
    defaultValues: savedValues,
    errorFields: { room_label_taken: 'label' },
    onSubmit: async (values) => {
      await saveEdit(values, (edit) => updateRoom({ ...edit, roomId }));
      showToast(t('common.saved'));
      onClose();
    },
  });

  async function replaceCode() {
    const isReplaced = await runDestructiveAction(() => replaceRoomCode({ roomId }), {
      title: t('rooms.replaceTitle', { name: label }),
      message: t('rooms.replaceMessage'),
      confirmLabel: t('rooms.replaceCode'),
    });
    if (isReplaced) showToast(t('rooms.codeReplaced'));
  }

  async function confirmDeletion() {
    const isDeleted = await runDestructiveAction(() => deleteRoom({ roomId }), {
      title: t('departments.deleteTitle', { name: label }),
      message: t('rooms.deleteMessage'),
      confirmLabel: t('common.delete'),
    });
    if (!isDeleted) return;
    showToast(t('departments.deleted', { name: label }));
    onClose();
  }

  return (
    <BottomSheet
      title={label}
      onClose={onClose}
      hasUnsavedChanges={form.isDirty}
      footer={
        form.isDirty || form.submitError !== null ? (
          <SubmitSection label={t('common.save')} form={form} />
        ) : (
          <Button
            size="large"
            icon={Printer}
            label={t('qrSheets.printOne')}
            disabled={!active}
            onPress={onPrint}
          />
        )
      }
    >
      <View style={styles.code}>
        <RoomQrCode url={getRoomUrl(room)} roomLabel={label} />
        <AppText selectable variant="secondary" tone="muted" align="center">
          {`${t('qrSheets.roomCode')} ${formatRoomCode(room)}`}
        </AppText>
      </View>
      <EditConflictContext value={conflicts}>
        <FormTextField
          control={form.control}
          name="label"
          label={t('rooms.label')}
          autoCorrect={false}
          enterKeyHint="done"
          onSubmitEditing={form.submit}
        />
        {departmentOptions.length > 1 && (
          <FormSelectField
            control={form.control}
            name="departmentId"
            label={t('common.department')}
            options={departmentOptions}
          />
        )}
        <FormSwitchRow
          control={form.control}
          name="active"
          title={t('departments.active')}
          subtitle={t('rooms.activeHint')}
        />
      </EditConflictContext>
      <ButtonRow
        fill
        buttons={[
          { label: t('rooms.replaceCode'), onPress: replaceCode },
          { label: t('common.delete'), variant: 'emergencyTint', onPress: confirmDeletion },
        ]}
      />
    </BottomSheet>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({ code: { gap: spacing.sm } }));
