import { CallDetail } from '../../components/calls/CallDetail';
import { useGoBack, useRouteParams } from '../../hooks/navigation/useAppNavigation';

export function CallDetailScreen() {
  const { callId } = useRouteParams<'CallDetail'>();
  return <CallDetail key={callId} callId={callId} presentation="screen" onClose={useGoBack()} />;
}
