import BedSingle from 'lucide-react-native/icons/bed-single';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isCallPointUntested } from '../../../domain/callPoints/testStatus';
import type { CallPoint } from '../../../domain/requests/callPoints';
import { useStaffSession } from '../../hooks/useSession';
import { useLanguage } from '../../i18n/useLanguage';
import { getServerTime } from '../../services/serverClock';
import { createThemedStyles } from '../../theme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { ChipGroup } from '../common/ChipGroup';
import { EmptyState } from '../common/EmptyState';
import { ListRow } from '../common/ListRow';
import { Pill } from '../common/Pill';
import { CardList } from '../staff/CardList';
import { describeLastTest } from './callPointLabels';

function CallPointRow({ callPoint }: { callPoint: CallPoint }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { timeZone } = useStaffSession().hospital;
  const isDue = isCallPointUntested(callPoint, getServerTime());
  const tone = isDue ? 'warning' : 'success';
  return (
    <Card padded={false} testID="call-point">
      <ListRow
        icon={isDue ? TriangleAlert : ClipboardCheck}
        tone={tone}
        title={callPoint.label}
        subtitle={describeLastTest(t, callPoint, language, timeZone)}
        trailing={isDue && <Pill tone={tone} label={t('callPoints.status.due')} />}
      />
    </Card>
  );
}

export function CallPointList({ callPoints }: { callPoints: CallPoint[] }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [filter, setFilter] = useState<'all' | 'due'>('all');
  const now = getServerTime();
  const lists = {
    all: callPoints,
    due: callPoints.filter((callPoint) => isCallPointUntested(callPoint, now)),
  };
  if (callPoints.length === 0)
    return <EmptyState icon={BedSingle} tone="neutral" title={t('callPoints.empty')} />;

  return (
    <CardList
      items={lists[filter]}
      renderCard={(callPoint) => <CallPointRow callPoint={callPoint} />}
      header={
        <View style={styles.header}>
          <AppText variant="secondary" tone="muted">
            {t('callPoints.instructions')}
          </AppText>
          <ChipGroup
            accessibilityLabel={t('callPoints.record.status')}
            options={(['all', 'due'] as const).map((value) => ({
              value,
              label: t(`callPoints.filter.${value}`, { total: lists[value].length }),
            }))}
            value={filter}
            onChange={setFilter}
          />
        </View>
      }
      emptyState={
        <EmptyState icon={CircleCheck} tone="success" title={t('callPoints.allTested')} />
      }
    />
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  header: { gap: spacing.sm },
}));
