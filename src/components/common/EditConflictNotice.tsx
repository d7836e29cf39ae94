import { useTranslation } from 'react-i18next';
import { Banner } from './Banner';

interface EditConflictNoticeProps {
  /** The value that someone else saved. It can have several lines. */
  savedText: string;
  /** Replaces what was typed with that value. */
  onUseSaved: () => void;
}

/** Goes directly below the control that holds what was typed. */
export function EditConflictNotice({ savedText, onUseSaved }: EditConflictNoticeProps) {
  const { t } = useTranslation();
  return (
    <Banner
      tone="warning"
      title={t('editConflict.title')}
      message={savedText || t('editConflict.empty')}
      action={{ label: t('editConflict.useSaved'), onPress: onUseSaved }}
    />
  );
}
