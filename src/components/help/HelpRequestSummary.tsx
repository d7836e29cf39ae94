import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { HelpRequest } from '../../../domain/model/helpRequest';
import { useCallDepartmentName } from '../../hooks/useCallDepartmentName';
import { createThemedStyles } from '../../theme';
import { AlertHeading } from '../alerts/AlertHeading';
import { ElapsedTimer } from '../calls/ElapsedTimer';
import { AppText } from '../common/AppText';
import { ResponderList } from './ResponderList';

/** The level, location, sender and responders of a request. For a gradient background. */
export function HelpRequestSummary({ request }: { request: HelpRequest }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { roomLabel, departmentName, fromStaffName, level, status, responders } = request;
  const isClosed = status === 'closed';
  const otherDepartmentName = useCallDepartmentName(request);
  const locationNote = roomLabel === null ? t('help.noBed') : otherDepartmentName;

  return (
    <View style={styles.summary}>
      <View style={styles.text}>
        <AlertHeading title={t(`call.helpLevel.${level}`)} location={roomLabel ?? departmentName} />
        {locationNote !== null && (
          <AppText tone="onGradient" align="center">
            {locationNote}
          </AppText>
        )}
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
