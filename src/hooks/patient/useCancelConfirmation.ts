import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { requestConfirmation } from '../../services/feedback/confirmation';

/** Returns a handler that asks before `onCancel`. The dialog closes when its view unmounts. */
export function useCancelConfirmation(onCancel: () => void): () => void {
  const { t } = useTranslation();
  const confirmationController = useRef<AbortController>(null);

  useEffect(() => () => confirmationController.current?.abort(), []);

  async function confirmCancel() {
    confirmationController.current = new AbortController();
    const isConfirmed = await requestConfirmation({
      title: t('patient.cancel.title'),
      message: t('patient.cancel.message'),
      confirmLabel: t('patient.cancel.confirm'),
      cancelLabel: t('patient.cancel.keep'),
      destructive: true,
      signal: confirmationController.current.signal,
    });
    if (isConfirmed) onCancel();
  }

  return () => void confirmCancel();
}
