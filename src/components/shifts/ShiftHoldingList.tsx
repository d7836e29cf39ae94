import BedDouble from 'lucide-react-native/icons/bed-double';
import { useTranslation } from 'react-i18next';
import type { CallCard } from '../../../domain/calls/callCards';
import { isCallUrgent } from '../../../domain/calls/status';
import type { ShiftHoldings } from '../../hooks/useShiftHoldings';
import { getCallTitle } from '../../i18n/callLabels';
import { getCallIcon } from '../calls/reasonIcons';
import { ListRow } from '../common/ListRow';
import { ListSection } from '../common/ListSection';

/** What the end of a shift hands back to the team, and what it closes. */
export function ShiftHoldingList({ holdings }: { holdings: ShiftHoldings }) {
  const { t } = useTranslation();
  const { releasedCalls, closedCalls, beds } = holdings;
  const renderCall = (call: CallCard) => (
    <ListRow
      key={call.id}
      icon={getCallIcon(call)}
      tone={isCallUrgent(call) ? 'emergency' : 'primary'}
      title={call.roomLabel}
      subtitle={getCallTitle(t, call)}
    />
  );
  return (
    <>
      {releasedCalls.length + beds.count > 0 && (
        <ListSection title={t('endShift.handedBack')}>
          {releasedCalls.map(renderCall)}
          {beds.count > 0 && (
            <ListRow
              icon={BedDouble}
              tone="success"
              title={t('assignBeds.bedCount', { count: beds.count })}
              subtitle={beds.ranges.join(', ')}
            />
          )}
        </ListSection>
      )}
      {closedCalls.length > 0 && (
        <ListSection title={t('endShift.closed')}>{closedCalls.map(renderCall)}</ListSection>
      )}
    </>
  );
}
