import FileUp from 'lucide-react-native/icons/file-up';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { RoomSourceState } from '../../hooks/admin/useRoomSource';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { runWithErrorToast } from '../../services/feedback/runWithErrorToast';
import { TextField } from '../common/TextField';

const MAX_PASTE_FIELD_HEIGHT = 240;

export function RoomSourceFields({ input, headings, updateInput, chooseFile }: RoomSourceState) {
  const { t } = useTranslation();
  switch (input.kind) {
    case 'range':
      return (
        <>
          <TextField
            label={t('roomImport.rangeRooms')}
            hint={t('roomImport.rangeRoomsHint')}
            autoCorrect={false}
            value={input.roomsText}
            onChangeText={(roomsText) => updateInput({ roomsText })}
          />
          <TextField
            label={t('roomImport.rangeBeds')}
            hint={t('roomImport.rangeBedsHint')}
            autoCorrect={false}
            autoCapitalize="characters"
            value={input.bedsText}
            onChangeText={(bedsText) => updateInput({ bedsText })}
          />
        </>
      );
    case 'file':
      return (
        <>
          <AppText tone="muted">{t('roomImport.fileHint', headings)}</AppText>
          <Button
            variant="primaryTint"
            icon={FileUp}
            label={t('roomImport.chooseFile')}
            onPress={() => void runWithErrorToast(chooseFile)}
          />
          {input.file && (
            <AppText variant="secondaryStrong" align="center">
              {input.file.name}
            </AppText>
          )}
        </>
      );
    case 'paste':
      return (
        <TextField
          label={t('roomImport.pastedRows')}
          hint={t('roomImport.pasteHint')}
          multiline
          autoCorrect={false}
          autoCapitalize="none"
          style={styles.pasteField}
          value={input.pastedText}
          onChangeText={(pastedText) => updateInput({ pastedText })}
        />
      );
  }
}

const styles = StyleSheet.create({ pasteField: { maxHeight: MAX_PASTE_FIELD_HEIGHT } });
