import { View } from 'react-native';
import { createThemedStyles, useLayoutSize } from '../../theme';
import { Button, type ButtonProps } from '../common/Button';

/** Secondary actions that wrap, and that fill the width on a phone or with `fill`. */
export function ButtonRow({ buttons, fill }: { buttons: ButtonProps[]; fill?: boolean }) {
  const styles = useStyles();
  const isPhone = useLayoutSize() === 'phone';
  return (
    <View style={styles.row}>
      {buttons.map((button) => (
        <Button
          key={button.label}
          variant="outline"
          style={[styles.button, (fill ?? isPhone) && styles.fill]}
          {...button}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { maxWidth: '100%' },
  fill: { flexGrow: 1 },
}));
