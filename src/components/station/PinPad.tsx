import Delete from 'lucide-react-native/icons/delete';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { PIN_LENGTH } from '../../../domain/fields';
import { createThemedStyles, useAppTheme } from '../../theme';
import { AppText } from '../common/AppText';
import { FieldError } from '../common/FieldFrame';
import { playHaptic } from '../../services/feedback/haptics';
import { PressableSurface } from '../common/PressableSurface';
import { useDigitKeys } from './useDigitKeys';

interface PinPadProps {
  value: string;
  onChange: (value: string) => void;
  error?: string;
  isBusy?: boolean;
}

const DIGIT_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];

/**
 * A keypad keeps its digit order in right-to-left languages. Not in the style sheet, from which
 * react-native-web's development build removes `direction`.
 */
const LEFT_TO_RIGHT = { direction: 'ltr' } as const;

export function PinPad({ value, onChange, error, isBusy = false }: PinPadProps) {
  const { t } = useTranslation();
  const { colors, sizes } = useAppTheme();
  const styles = useStyles();

  function appendDigit(digit: string) {
    if (isBusy || value.length >= PIN_LENGTH) return;
    playHaptic('selection');
    onChange(value + digit);
  }

  function deleteDigit() {
    if (!isBusy) onChange(value.slice(0, -1));
  }

  useDigitKeys(appendDigit, deleteDigit);

  const renderDigitKey = (digit: string) => (
    <PressableSurface
      key={digit}
      disabled={isBusy}
      onPress={() => appendDigit(digit)}
      style={[styles.key, styles.digitKey]}
    >
      <AppText variant="headline">{digit}</AppText>
    </PressableSurface>
  );

  return (
    <View testID="pin-pad" style={[styles.pad, LEFT_TO_RIGHT]}>
      <View
        accessible
        role="img"
        aria-label={t('pin.progress', { entered: value.length, total: PIN_LENGTH })}
        style={styles.dots}
      >
        {Array.from({ length: PIN_LENGTH }, (_, index) => (
          <View key={index} style={[styles.dot, index < value.length && styles.filledDot]} />
        ))}
      </View>
      <View style={styles.message}>
        {isBusy && <ActivityIndicator aria-label={t('pin.checking')} color={colors.primary.text} />}
        {!isBusy && error !== undefined && (
          <FieldError message={error} variant="secondaryStrong" align="center" />
        )}
      </View>
      {DIGIT_ROWS.map((digits) => (
        <View key={digits[0]} style={styles.row}>
          {digits.map(renderDigitKey)}
        </View>
      ))}
      <View style={styles.row}>
        <View style={styles.key} />
        {renderDigitKey('0')}
        <PressableSurface
          aria-label={t('pin.deleteDigit')}
          disabled={isBusy || value === ''}
          onPress={deleteDigit}
          style={styles.key}
        >
          <Delete color={colors.text} size={sizes.icon.md} />
        </PressableSurface>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radii, sizes }) => ({
  pad: {
    alignSelf: 'center',
    gap: spacing.sm,
    width: '100%',
    maxWidth: sizes.circle.xl * 3 + spacing.xxxl,
  },
  dots: { flexDirection: 'row', justifyContent: 'center', gap: spacing.lg },
  dot: {
    width: spacing.lg,
    height: spacing.lg,
    borderRadius: radii.full,
    borderWidth: sizes.borderStrong,
    borderColor: colors.borderStrong,
  },
  filledDot: { backgroundColor: colors.primary.text, borderColor: colors.primary.text },
  message: { justifyContent: 'center', minHeight: spacing.xxxl },
  row: { flexDirection: 'row', gap: spacing.sm },
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.patientTouchTarget,
    borderRadius: radii.md,
    borderWidth: sizes.border,
    borderColor: colors.transparent,
  },
  digitKey: { backgroundColor: colors.card, borderColor: colors.border },
}));
