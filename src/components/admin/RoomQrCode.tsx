import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { createThemedStyles, useAppTheme } from '../../theme';

const QR_CODE_SIZE = 160;

export function RoomQrCode({ url, roomLabel }: { url: string; roomLabel: string }) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const styles = useStyles();
  return (
    <View
      accessible
      role="img"
      aria-label={t('rooms.qrCode', { name: roomLabel })}
      style={styles.frame}
    >
      <QRCode value={url} size={QR_CODE_SIZE} color={colors.ink} backgroundColor={colors.paper} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radii, sizes }) => ({
  frame: {
    alignSelf: 'center',
    padding: spacing.lg,
    borderRadius: radii.md,
    borderWidth: sizes.borderStrong,
    borderColor: colors.primary.fill,
    backgroundColor: colors.paper,
  },
}));
