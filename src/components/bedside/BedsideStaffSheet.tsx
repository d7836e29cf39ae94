import Languages from 'lucide-react-native/icons/languages';
import { useMemo } from 'react';
import { I18nextProvider, useTranslation } from 'react-i18next';
import type { Language } from '../../../domain/languages';
import { bedsideSchemas } from '../../../domain/requests/bedside';
import { useRequestResult } from '../../hooks/useAsyncState';
import { useRequestForm } from '../../hooks/useRequestForm';
import { chooseDeviceLanguage } from '../../i18n/deviceLanguage';
import { i18n, loadCatalog } from '../../i18n/language';
import { leaveBedsideMode } from '../../services/bedside/bedsideMode';
import { runWithErrorToast } from '../../services/feedback/runWithErrorToast';
import { SharedDeviceLoginFields } from '../auth/SharedDeviceLoginFields';
import { AppText } from '../common/AppText';
import { BottomSheet } from '../common/BottomSheet';
import { Button } from '../common/Button';

interface BedsideStaffSheetProps {
  hospitalLanguage: Language;
  onClose: () => void;
}

function StaffOptionsSheet({ hospitalLanguage, onClose }: BedsideStaffSheetProps) {
  const { t } = useTranslation();
  const form = useRequestForm({
    schema: bedsideSchemas.leaveBedsideMode,
    defaultValues: { login: '', password: '' },
    onSubmit: leaveBedsideMode,
  });

  async function resetLanguage() {
    if (await runWithErrorToast(() => chooseDeviceLanguage(hospitalLanguage))) onClose();
  }

  return (
    <BottomSheet
      title={t('bedside.staff.title')}
      onClose={onClose}
      footer={
        <Button
          size="large"
          label={t('bedside.staff.leave')}
          loading={form.isSubmitting}
          onPress={form.submit}
        />
      }
    >
      <Button
        size="large"
        variant="outline"
        icon={Languages}
        label={t('bedside.staff.resetLanguage')}
        onPress={resetLanguage}
      />
      <AppText tone="muted">{t('bedside.staff.leaveMessage')}</AppText>
      <SharedDeviceLoginFields form={form} />
    </BottomSheet>
  );
}

/** In the hospital's language, since staff may not read the one that the patient chose. */
export function BedsideStaffSheet(props: BedsideStaffSheetProps) {
  const { hospitalLanguage } = props;
  const catalog = useRequestResult(hospitalLanguage, () => loadCatalog(hospitalLanguage));
  const lng = catalog.status === 'ready' ? hospitalLanguage : 'en';
  const staffI18n = useMemo(() => i18n.cloneInstance({ lng }), [lng]);
  return (
    <I18nextProvider i18n={staffI18n}>
      <StaffOptionsSheet {...props} />
    </I18nextProvider>
  );
}
