import type { TFunction } from 'i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { SHEET_STEPS, type RoomSheet } from '../../services/printing/roomSheet';
import { createThemedStyles, lightTheme, useAppTheme } from '../../theme';
import { AppText, type AppTextProps } from '../common/AppText';
import { RoomQrCode } from './RoomQrCode';

/** Paper is white in both themes. */
const { ink, muted, primary, border } = lightTheme.colors;

/** The preview is a picture of the page, so it does not follow the device's text size. */
function PaperText(props: AppTextProps) {
  return <AppText allowFontScaling={false} align="center" color={ink} {...props} />;
}

/** The printed page at screen size. `t` translates into the hospital's language. */
export function SheetPreview({ sheet, t }: { sheet: RoomSheet; t: TFunction }) {
  const { sizes } = useAppTheme();
  const styles = useStyles();
  return (
    <View style={styles.page}>
      <PaperText variant="secondary" color={muted}>
        {sheet.hospitalName} · {sheet.departmentName}
      </PaperText>
      <PaperText variant="title" color={primary.text}>
        {t('qrSheets.heading')}
      </PaperText>
      <RoomQrCode url={sheet.url} roomLabel={sheet.roomLabel} />
      <PaperText variant="headline">{sheet.roomLabel}</PaperText>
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
            <PaperText variant="caption">{t(`qrSheets.${name}`)}</PaperText>
          </View>
        ))}
      </View>
      <View style={styles.footer}>
        <PaperText variant="secondary" color={muted}>
          {t('qrSheets.roomCode')}
        </PaperText>
        <PaperText variant="heading" selectable>
          {sheet.roomCode}
        </PaperText>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radii, sizes, shadows }) => ({
  page: {
    gap: spacing.sm,
    paddingVertical: spacing.xl,
    paddingHorizontal: spacing.md,
    borderRadius: radii.sm,
    backgroundColor: colors.paper,
    boxShadow: shadows.card,
  },
  steps: { flexDirection: 'row', gap: spacing.sm, paddingVertical: spacing.sm },
  step: { flex: 1, alignItems: 'center', gap: spacing.xs },
  footer: { paddingTop: spacing.md, borderTopWidth: sizes.border, borderColor: border },
}));
