import type { TFunction } from 'i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { SHEET_STEPS, type RoomSheet } from '../../services/printing/roomSheet';
import { createThemedStyles, lightTheme, useAppTheme } from '../../theme';
import { AppText } from '../common/AppText';
import { RoomQrCode } from './RoomQrCode';

/** Paper is white in both themes. */
const { ink, muted, primary, border } = lightTheme.colors;

/** The printed page at screen size. `t` translates into the hospital's language. */
export function SheetPreview({ sheet, t }: { sheet: RoomSheet; t: TFunction }) {
  const { sizes } = useAppTheme();
  const styles = useStyles();
  return (
    <View style={styles.page}>
      <AppText variant="secondary" color={muted} align="center">
        {sheet.hospitalName} · {sheet.departmentName}
      </AppText>
      <AppText variant="title" color={primary.text} align="center">
        {t('qrSheets.heading')}
      </AppText>
      <RoomQrCode url={sheet.url} roomLabel={sheet.roomLabel} />
      <AppText variant="headline" color={ink} align="center">
        {sheet.roomLabel}
      </AppText>
      <View style={styles.steps}>
        {SHEET_STEPS.map(({ name, path }) => (
          <View key={name} style={styles.step}>
            <Svg aria-hidden width={sizes.circle.sm} height={sizes.circle.sm} viewBox="0 0 24 24">
              <Path
                d={path}
                fill="none"
                stroke={primary.text}
                strokeWidth={1.4}
                strokeLinecap="round"
                strokeLinejoin="round"
              />
            </Svg>
            <AppText variant="caption" color={ink} align="center">
              {t(`qrSheets.${name}`)}
            </AppText>
          </View>
        ))}
      </View>
      <View style={styles.footer}>
        <AppText variant="secondary" color={muted} align="center">
          {t('qrSheets.roomCode')}
        </AppText>
        <AppText variant="heading" color={ink} align="center" selectable>
          {sheet.roomCode}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radii, sizes, shadows }) => ({
  page: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.contentWidth.narrow,
    gap: spacing.sm,
    padding: spacing.xl,
    borderRadius: radii.sm,
    backgroundColor: colors.paper,
    boxShadow: shadows.card,
  },
  steps: { flexDirection: 'row', gap: spacing.sm, paddingVertical: spacing.sm },
  step: { flex: 1, alignItems: 'center', gap: spacing.xs },
  footer: { paddingTop: spacing.md, borderTopWidth: sizes.border, borderColor: border },
}));
