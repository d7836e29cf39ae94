import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from './EmptyState';
import { useAnnouncement } from './useAnnouncement';

interface ErrorStateProps {
  title?: string;
  message?: string;
  onRetry?: () => unknown;
  /** `large` keeps the retry button at the minimum size of patient screens. */
  size?: 'medium' | 'large';
}

export function ErrorState({ title, message, onRetry, size }: ErrorStateProps) {
  const { t } = useTranslation();
  const titleText = title ?? t('components.loadFailed.title');
  const liveRegionProps = useAnnouncement(titleText, 'alert');
  return (
    <View style={styles.container} {...liveRegionProps}>
      <EmptyState
        icon={CloudAlert}
        tone="emergency"
        title={titleText}
        message={message ?? t('components.loadFailed.message')}
        action={onRetry && { label: t('common.retry'), icon: RotateCw, onPress: onRetry, size }}
      />
    </View>
  );
}

const styles = StyleSheet.create({ container: { flexGrow: 1 } });
