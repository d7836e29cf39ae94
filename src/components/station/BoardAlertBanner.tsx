import { NavigationRouteContext } from '@react-navigation/native';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { use } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { getAlertPriority, PRIORITIES } from '../../../domain/alerts/priority';
import { returnToBoard } from '../../hooks/navigation/returnToBoard';
import { getTypeName } from '../../services/alerts/alertText';
import { ringingStore } from '../../services/alerts/ringing';
import { actorPromptStore } from '../../services/sharedPost/actorPrompt';
import { createThemedStyles } from '../../theme';
import { Banner } from '../common/Banner';

/** The ids of the call or help request that the user already has in front of them. */
function useShownRequestIds(): (string | undefined)[] {
  const route = use(NavigationRouteContext);
  // A chat has its call's id too, but does not show that the call rings or has become urgent.
  const params: { callId?: string; helpRequestId?: string } | undefined =
    route?.name === 'CallChat' ? undefined : route?.params;
  const promptRequestId = useStore(actorPromptStore, ({ prompt }) => prompt?.subject?.requestId);
  return [params?.callId, params?.helpRequestId, promptRequestId];
}

/** Names what the board rings for, on each screen and sheet that covers it. */
export function BoardAlertBanner() {
  const { t } = useTranslation();
  const styles = useStyles();
  const shownIds = useShownRequestIds();
  const [request, ...otherRequests] = useStore(ringingStore, (state) => state.boardRequests).filter(
    ({ ids }) => !ids.some((id) => shownIds.includes(id)),
  );
  if (request === undefined) return null;

  const { type, location } = request;
  const typeName = getTypeName(t, type);
  const isUrgent = getAlertPriority(type) > PRIORITIES.regular;
  return (
    <View testID="board-alert-banner" style={styles.banner}>
      <Banner
        tone={isUrgent ? 'emergency' : 'primary'}
        filled={isUrgent}
        icon={BellRing}
        title={location}
        message={
          otherRequests.length > 0
            ? `${typeName} · ${t('alert.moreWaiting', { count: otherRequests.length })}`
            : typeName
        }
        action={{ label: t('station.showBoard'), onPress: returnToBoard }}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({ banner: { marginTop: spacing.sm } }));
