import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { HelpLevel, HelpLocation } from '../../../domain/model/helpRequest';
import { sendAndOpenHelpRequest } from '../../hooks/useHelpActions';
import { useHelpLocation } from '../../hooks/useHelpLocation';
import { useIsAdmin } from '../../hooks/useSession';
import { createThemedStyles } from '../../theme';
import { AppText } from '../common/AppText';
import { ChipGroup } from '../common/ChipGroup';
import { FieldFrame } from '../common/FieldFrame';
import { OwnDepartmentsButton } from '../staff/OwnDepartmentsButton';
import { HelpLevelButton } from './HelpLevelButton';

/** The three levels. Critical comes first and waits for no choice. */
export function HelpForm({ origin = null }: { origin?: HelpLocation | null }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { location, allowsLowerLevels, ...chipProps } = useHelpLocation(origin);
  const hasOptions = chipProps.options.length > 0;
  const isOnlyDepartmentSelected =
    !location?.roomLabel && chipProps.options.every(({ value }) => value === chipProps.value);
  const canJoinDepartment = useIsAdmin() && !hasOptions;
  const departmentId = location?.departmentId ?? null;

  const renderButton = (level: HelpLevel) => (
    <HelpLevelButton
      level={level}
      disabled={!allowsLowerLevels}
      onPress={() =>
        sendAndOpenHelpRequest({
          level,
          departmentId,
          callId: location?.callId ?? null,
          location: location?.roomLabel ?? null,
        })
      }
    />
  );

  return (
    <View style={styles.form}>
      {renderButton('critical_all')}
      {hasOptions && !isOnlyDepartmentSelected && (
        <FieldFrame label={t('help.where')}>
          <ChipGroup accessibilityLabel={t('help.where')} {...chipProps} />
        </FieldFrame>
      )}
      {!allowsLowerLevels && canJoinDepartment && <OwnDepartmentsButton />}
      {!allowsLowerLevels && !canJoinDepartment && (
        <AppText variant="secondary" tone="muted">
          {hasOptions ? t('help.chooseDepartment') : t('help.noDepartment')}
        </AppText>
      )}
      {renderButton('doctor_urgent')}
      {renderButton('need_help')}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({ form: { gap: spacing.md } }));
