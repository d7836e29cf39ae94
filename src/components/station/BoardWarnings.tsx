import ListFilter from 'lucide-react-native/icons/list-filter';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import UserX from 'lucide-react-native/icons/user-x';
import { useTranslation } from 'react-i18next';
import type { Department } from '../../../domain/model/hospital';
import { DEFAULT_BOARD_FILTERS } from '../../../domain/station/boardFilters';
import type { Board } from '../../hooks/station/useBoard';
import type { ShiftRoster } from '../../hooks/station/useShiftRoster';
import { UnsentMessageBanner } from '../chat/UnsentMessageBanner';
import { Banner } from '../common/Banner';

interface BoardWarningsProps {
  board: Board;
  roster: ShiftRoster;
}

function joinNames(departments: Department[]): string {
  return departments.map(({ name }) => name).join(', ');
}

export function BoardWarnings({ board, roster }: BoardWarningsProps) {
  const { t } = useTranslation();
  const hasCards = board.openCalls.length + board.helpRequests.length > 0;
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
            departments: joinNames(roster.unstaffedDepartments),
          })}
          message={t('station.nobodyOnShiftMessage')}
        />
      )}
      {roster.uncoveredDepartments.length > 0 && (
        <Banner
          tone="warning"
          icon={PhoneOff}
          title={t('station.noPhone', { departments: joinNames(roster.uncoveredDepartments) })}
          message={t('station.noPhoneMessage')}
        />
      )}
      <UnsentMessageBanner />
      {board.hiddenWaitingCount > 0 && (
        <Banner
          tone="warning"
          icon={ListFilter}
          message={t('station.hiddenWaiting', { count: board.hiddenWaitingCount })}
          action={{
            label: t('station.showAll'),
            onPress: () => board.saveFilters(DEFAULT_BOARD_FILTERS),
          }}
        />
      )}
    </>
  );
}
