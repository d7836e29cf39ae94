import KeyRound from 'lucide-react-native/icons/key-round';
import UserCog from 'lucide-react-native/icons/user-cog';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../common/BottomSheet';
import { ListRow } from '../common/ListRow';
import { ListSection } from '../common/ListSection';

interface ForgotPasswordSheetProps {
  onRecover: () => void;
  onClose: () => void;
}

export function ForgotPasswordSheet({ onRecover, onClose }: ForgotPasswordSheetProps) {
  const { t } = useTranslation();
  return (
    <BottomSheet title={t('signIn.forgot.title')} onClose={onClose}>
      <ListSection>
        <ListRow
          icon={UserCog}
          title={t('signIn.forgot.askTitle')}
          subtitle={t('signIn.forgot.askMessage')}
        />
        <ListRow
          icon={KeyRound}
          title={t('recovery.title')}
          subtitle={t('recovery.subtitle')}
          onPress={onRecover}
        />
      </ListSection>
    </BottomSheet>
  );
}
