import { useTranslation } from 'react-i18next';
import type { LocalInterval } from '../../../domain/shifts/gaps';
import { useLanguage } from '../../i18n/useLanguage';
import { Banner } from '../common/Banner';
import { describeGap } from './scheduleLabels';

const MAX_LISTED_GAP_COUNT = 2;

export function GapBanner({ gaps }: { gaps: LocalInterval[] }) {
  const { t } = useTranslation();
  const language = useLanguage();
  if (gaps.length === 0) return null;
  const lines = gaps.slice(0, MAX_LISTED_GAP_COUNT).map((gap) => describeGap(t, language, gap));
  const number = gaps.length - lines.length;
  if (number > 0) lines.push(t('schedule.moreGaps', { number }));
  return <Banner tone="warning" message={lines.join('\n')} />;
}
