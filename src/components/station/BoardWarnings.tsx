import BellOff from 'lucide-react-native/icons/bell-off';
import ListFilter from 'lucide-react-native/icons/list-filter';
import UserX from 'lucide-react-native/icons/user-x';
import { useTranslation } from 'react-i18next';
import { DEFAULT_BOARD_FILTERS } from '../../../domain/station/boardFilters';
import type { Board } from '../../hooks/station/useBoard';
import type { ShiftRoster } from '../../hooks/station/useShiftRoster';
import { formatDate } from '../../i18n/dateFormats';
import { useLanguage } from '../../i18n/useLanguage';
import { RefusedCallBanners } from '../calls/RefusedCallBanners';
import { UnsentMessageBanner } from '../chat/UnsentMessageBanner';
import { Banner } from '../common/Banner';

interface BoardWarningsProps {
  board: Board;
  roster: ShiftRoster;
}

export function BoardWarnings({ board, roster }: BoardWarningsProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const hasCards = board.visibleCalls.length + board.helpRequests.length > 0;
  return (
    <>
      {board.loadStatus === 'error' && hasCards && (
        <Banner
          tone="emergency"
          filled
          message={t('myCalls.loadFailed')}
          action={{ label: t('common.retry'), onPress: board.reload }}
        />
      )}
      {roster.unstaffedDepartments.length > 0 && (
        <Banner
          tone="warning"
          icon={UserX}
          title={t('station.nobodyOnShift', {
            departments: roster.unstaffedDepartments.map(({ name }) => name).join(', '),
          })}
          message={t('station.nobodyOnShiftMessage')}
        />
      )}
      <RefusedCallBanners />
      {board.cancelledCalls.map(({ id, roomLabel, statusChangedAt }) => (
        <Banner
          key={id}
          tone="warning"
          icon={BellOff}
          title={t('station.emergencyCancelled', { room: roomLabel })}
          message={t('station.emergencyCancelledMessage', {
            time: formatDate(statusChangedAt, 'time', language),
          })}
          action={{ label: t('station.dismiss'), onPress: () => board.dismissCancelledCall(id) }}
        />
      ))}
      <UnsentMessageBanner />
      {board.hiddenWaitingCount > 0 && (
        <Banner
          tone="warning"
          icon={ListFilter}
          message={t('station.hiddenWaiting', { count: board.hiddenWaitingCount })}
          action={
            hasCards
              ? {
                  label: t('station.showAll'),
                  onPress: () => board.saveFilters(DEFAULT_BOARD_FILTERS),
                }
              : undefined
          }
        />
      )}
    </>
  );
}
