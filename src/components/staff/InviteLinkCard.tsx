import Copy from 'lucide-react-native/icons/copy';
import Share2 from 'lucide-react-native/icons/share-2';
import { useTranslation } from 'react-i18next';
import { Platform, Share, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { useStaffSession } from '../../hooks/useSession';
import { getInviteUrl } from '../../services/staff/invites';
import { createThemedStyles, useAppTheme } from '../../theme';
import { copyWithToast } from '../auth/copyWithToast';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { runWithErrorToast } from '../../services/feedback/runWithErrorToast';

export function InviteLinkCard({ token, codeLabel }: { token: string; codeLabel?: string }) {
  const { t } = useTranslation();
  const { colors, sizes } = useAppTheme();
  const styles = useStyles();
  const { hospital } = useStaffSession();
  const url = getInviteUrl({ hospitalCode: hospital.code, token });
  const message = t('invites.shareMessage', { hospitalName: hospital.name, url });

  return (
    <Card>
      <View accessible role="img" aria-label={codeLabel ?? t('invites.qrCode')} style={styles.code}>
        <QRCode
          value={url}
          size={sizes.circle.xl * 2}
          color={colors.ink}
          backgroundColor={colors.paper}
        />
      </View>
      <AppText selectable variant="secondary" tone="muted" align="center" testID="invite-url">
        {url}
      </AppText>
      <Button
        variant="primaryTint"
        icon={Copy}
        label={t('invites.copyLink')}
        onPress={() => copyWithToast(url)}
      />
      {Platform.OS !== 'web' && (
        <Button
          variant="primaryTint"
          icon={Share2}
          label={t('invites.share')}
          onPress={() => runWithErrorToast(() => Share.share({ message }))}
        />
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radii }) => ({
  code: {
    alignSelf: 'center',
    padding: spacing.xl,
    borderRadius: radii.md,
    backgroundColor: colors.paper,
  },
}));
