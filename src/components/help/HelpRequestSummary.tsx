import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { HelpRequest } from '../../../domain/model/helpRequest';
import { createThemedStyles, useIsCompactLayout } from '../../theme';
import { ElapsedTimer } from '../calls/ElapsedTimer';
import { AppText } from '../common/AppText';
import { useAnnouncement } from '../common/useAnnouncement';
import { ResponderList } from './ResponderList';

/** With a longer label, the display size can break a word. */
const MAX_DISPLAY_LABEL_LENGTHS = { compact: 6, regular: 10 };

/** The level, location, sender and responders of a request. For a gradient background. */
export function HelpRequestSummary({ request }: { request: HelpRequest }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { roomLabel, departmentName, fromStaffName, level, status, responders } = request;
  const title = t(`call.helpLevel.${level}`);
  const location = roomLabel ?? departmentName;
  const maxDisplayLength = MAX_DISPLAY_LABEL_LENGTHS[useIsCompactLayout() ? 'compact' : 'regular'];
  const liveRegionProps = useAnnouncement(`${title}\n${location}`, 'alert');
  const isClosed = status === 'closed';

  return (
    <View style={styles.summary}>
      <View style={styles.text}>
        <View style={styles.text} {...liveRegionProps}>
          <AppText variant="heading" tone="onGradient" align="center">
            {title}
          </AppText>
          <AppText
            role="heading"
            variant={location.length <= maxDisplayLength ? 'display' : 'hero'}
            tone="onGradient"
            align="center"
          >
            {location}
          </AppText>
        </View>
        <AppText tone="onGradient" align="center">
          {roomLabel === null ? t('help.noBed') : departmentName}
        </AppText>
        <View style={styles.byline}>
          <AppText tone="onGradient" align="center" style={styles.sender}>
            {t('station.askedBy', { name: fromStaffName })}
          </AppText>
          {!isClosed && (
            <ElapsedTimer start={request.createdAt} variant="bodyStrong" tone="onGradient" />
          )}
        </View>
      </View>
      {(!isClosed || responders.length > 0) && <ResponderList request={request} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  summary: { alignSelf: 'stretch', gap: spacing.xl },
  text: { gap: spacing.xs },
  byline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.md,
  },
  sender: { flexShrink: 1 },
}));
