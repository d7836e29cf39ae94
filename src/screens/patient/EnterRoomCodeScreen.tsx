import QrCode from 'lucide-react-native/icons/qr-code';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { isValidCode, normalizeCode, ROOM_CODE_LENGTH } from '../../../domain/codes';
import { parseRoomCode } from '../../../domain/roomLinks';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { IconCircle } from '../../components/common/IconCircle';
import { IconRow } from '../../components/common/IconRow';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { TextField } from '../../components/common/TextField';
import { LanguageSheetButton } from '../../components/patient/LanguageSheetButton';
import { LastRoomCard } from '../../components/patient/LastRoomCard';
import { useAppNavigation, useGoBack } from '../../hooks/navigation/useAppNavigation';
import { useSession } from '../../hooks/useSession';
import { createThemedStyles } from '../../theme';

export function EnterRoomCodeScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const goBack = useGoBack();
  const isStaff = useSession().status === 'staff';
  const [text, setText] = useState('');
  const [isMalformed, setIsMalformed] = useState(false);

  function openRoom() {
    const roomCode = parseRoomCode(text) ?? normalizeCode(text);
    if (!isValidCode(roomCode, ROOM_CODE_LENGTH)) setIsMalformed(true);
    // Staff go from bed to bed, and Back would otherwise pass through every typed code.
    else if (isStaff) navigation.replace('Room', { roomCode });
    else navigation.navigate('Room', { roomCode });
  }

  const scanButton = Platform.OS !== 'web' && (
    <Button
      size="large"
      variant="primaryTint"
      icon={ScanLine}
      label={t('patient.scan.title')}
      onPress={() => navigation.navigate('ScanCode')}
    />
  );
  const submitLabel = t(isStaff ? 'account.continue' : 'patient.code.open');

  return (
    <ScreenLayout
      audience="patient"
      title={t(isStaff ? 'patient.code.type' : 'patient.landing.title')}
      onBack={goBack}
      trailing={!isStaff && <LanguageSheetButton />}
      footer={<Button size="large" label={submitLabel} onPress={openRoom} />}
    >
      <LastRoomCard />
      {isStaff ? (
        scanButton
      ) : (
        <Card>
          <IconRow icon={<IconCircle icon={QrCode} />}>
            <AppText>
              {t(Platform.OS === 'web' ? 'patient.code.useCameraApp' : 'patient.code.findCode')}
            </AppText>
          </IconRow>
          {scanButton}
        </Card>
      )}
      <Card>
        <TextField
          audience="patient"
          label={t('patient.code.label')}
          hint={t('patient.code.hint')}
          error={isMalformed ? t('patient.code.malformed') : undefined}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          autoFocus={isStaff}
          enterKeyHint="go"
          value={text}
          onChangeText={(nextText) => {
            setText(nextText);
            setIsMalformed(false);
          }}
          onSubmitEditing={openRoom}
          style={styles.code}
        />
      </Card>
    </ScreenLayout>
  );
}

const useStyles = createThemedStyles(({ spacing, typography }) => ({
  code: {
    fontSize: typography.headline.fontSize,
    fontWeight: typography.subheading.fontWeight,
    letterSpacing: spacing.xs / 2,
    textAlign: 'center',
  },
}));
