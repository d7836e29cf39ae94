import { useTranslation } from 'react-i18next';
import type { RoomImport } from '../../hooks/imports/useRoomImport';
import { TextField } from '../common/TextField';

interface RoomRangeFieldsProps {
  range: RoomImport['range'];
  onChange: (range: RoomImport['range']) => void;
}

export function RoomRangeFields({ range, onChange }: RoomRangeFieldsProps) {
  const { t } = useTranslation();
  return (
    <>
      <TextField
        label={t('roomImport.rangeRooms')}
        hint={t('roomImport.rangeRoomsHint')}
        autoCorrect={false}
        value={range.roomsText}
        onChangeText={(roomsText) => onChange({ ...range, roomsText })}
      />
      <TextField
        label={t('roomImport.rangeBeds')}
        hint={t('roomImport.rangeBedsHint')}
        autoCorrect={false}
        autoCapitalize="characters"
        value={range.bedsText}
        onChangeText={(bedsText) => onChange({ ...range, bedsText })}
      />
    </>
  );
}
