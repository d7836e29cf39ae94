import { useTranslation } from 'react-i18next';
import type { DayRange } from '../../../domain/calendarDays';
import { useRequestResult } from '../../hooks/useAsyncState';
import { useStaffSession } from '../../hooks/useSession';
import { useLanguage } from '../../i18n/useLanguage';
import { describeMissingCalls, fetchCompleteness } from '../../services/reports/completeness';
import { Banner } from '../common/Banner';

/** Shows nothing unless calls of `range` were lost or are not counted yet. */
export function MissingCallsBanner({ range }: { range: DayRange }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { hospital } = useStaffSession();
  const getCompleteness = useRequestResult(range.firstDay, () =>
    fetchCompleteness(hospital, range.firstDay),
  ).data;
  const message = getCompleteness && describeMissingCalls(getCompleteness(range), t, language);
  return message ? <Banner tone="warning" message={message} /> : null;
}
