import { useTranslation } from 'react-i18next';
import { isParticipant } from '../../../domain/help/helpState';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { HelpForm } from '../../components/help/HelpForm';
import { HelpRequestCard } from '../../components/help/HelpRequestCard';
import { ConnectionBanner } from '../../components/station/ConnectionBanner';
import { HeaderActionContext } from '../../context/HeaderActionContext';
import { useOpenCalls } from '../../hooks/useOpenCalls';
import { useStaffSession } from '../../hooks/useSession';

export function HelpScreen() {
  const { t } = useTranslation();
  const { staff } = useStaffSession();
  const { helpRequests } = useOpenCalls();
  return (
    // The header's help button would only open this form again.
    <HeaderActionContext value={null}>
      <ScreenLayout title={t('tabs.Help')} subtitle={t('help.subtitle')} hasTabBar>
        <ConnectionBanner />
        <HelpForm />
        {helpRequests
          .filter((request) => isParticipant(request, staff.id))
          .map((request) => (
            <HelpRequestCard key={request.id} request={request} />
          ))}
      </ScreenLayout>
    </HeaderActionContext>
  );
}
