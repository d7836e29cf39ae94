import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import { useTranslation } from 'react-i18next';
import { createThemedStyles } from '../../theme';
import type { OpenRequest } from '../calls/requestList';
import { Button } from '../common/Button';
import { isRequestWaiting } from './boardLayout';

interface OffScreenButtonProps {
  /** The requests above and below the visible part of the board. */
  requests: OpenRequest[];
  onPress: () => void;
}

export function OffScreenButton({ requests, onPress }: OffScreenButtonProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const waitingCount = requests.filter(isRequestWaiting).length;
  const label = t('station.offScreen', { total: requests.length });
  return (
    <Button
      icon={ChevronsUpDown}
      variant={waitingCount > 0 ? 'warningTint' : 'outline'}
      label={
        waitingCount > 0
          ? `${label} · ${t('station.filter.waiting', { total: waitingCount })}`
          : label
      }
      onPress={onPress}
      style={styles.button}
    />
  );
}

const useStyles = createThemedStyles(({ spacing, radii }) => ({
  button: {
    marginVertical: spacing.xs,
    alignSelf: 'center',
    maxWidth: '95%',
    borderRadius: radii.xl,
  },
}));
