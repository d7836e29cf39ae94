import { compact } from 'es-toolkit';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import {
  SHEET_STEPS,
  type RoomSheet,
  type SheetLayout,
  type SheetTextName,
} from '../../services/printing/roomSheet';
import { createThemedStyles, lightTheme, useAppTheme } from '../../theme';
import { AppText, type AppTextProps } from '../common/AppText';
import { RoomQrCode } from './RoomQrCode';

const CARD_WIDTH = 300;

/** Paper is white in both themes. */
const { ink, muted, primary, border } = lightTheme.colors;

/** The preview is a picture of the page, so it does not follow the device's text size. */
function PaperText(props: AppTextProps) {
  return <AppText allowFontScaling={false} align="center" color={ink} {...props} />;
}

function Sentence({ layout, name }: { layout: SheetLayout; name: SheetTextName }) {
  return (
    <View>
      {layout.translators.map(({ language, t }, index) => (
        <PaperText key={language} variant="caption" color={index === 0 ? ink : muted}>
          {t(`qrSheets.${name}`)}
        </PaperText>
      ))}
    </View>
  );
}

function PictureSteps({ layout }: { layout: SheetLayout }) {
  const { sizes } = useAppTheme();
  const styles = useStyles();
  return (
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
          <Sentence layout={layout} name={name} />
        </View>
      ))}
    </View>
  );
}

/** The printed sheet at screen size, without its small print. */
export function SheetPreview({ sheet, layout }: { sheet: RoomSheet; layout: SheetLayout }) {
  const styles = useStyles();
  const [{ t }, secondTranslator] = layout.translators;
  const { wifi } = layout;
  const isCard = layout.size === 'card';
  return (
    <View style={[styles.page, isCard && styles.card]}>
      <PaperText variant="secondary" color={muted}>
        {sheet.hospitalName} · {sheet.departmentName}
      </PaperText>
      <PaperText variant={isCard ? 'headline' : 'title'} color={primary.text}>
        {t('qrSheets.heading')}
      </PaperText>
      {secondTranslator && (
        <PaperText variant="bodyStrong" color={primary.text}>
          {secondTranslator.t('qrSheets.heading')}
        </PaperText>
      )}
      <RoomQrCode url={sheet.url} roomLabel={sheet.roomLabel} />
      <PaperText variant="headline">{sheet.roomLabel}</PaperText>
      {isCard ? <Sentence layout={layout} name="scan" /> : <PictureSteps layout={layout} />}
      {layout.hasCallButton && <Sentence layout={layout} name="callButton" />}
      <View style={styles.footer}>
        {wifi && (
          <PaperText variant="secondary">
            {t('qrSheets.wifi')} {compact([wifi.name, wifi.password]).join(' · ')}
          </PaperText>
        )}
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
  card: { alignSelf: 'center', width: '100%', maxWidth: CARD_WIDTH },
  steps: { flexDirection: 'row', gap: spacing.sm, paddingVertical: spacing.sm },
  step: { flex: 1, alignItems: 'center', gap: spacing.xs },
  footer: { paddingTop: spacing.md, borderTopWidth: sizes.border, borderColor: border },
}));
