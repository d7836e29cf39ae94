import { chunk } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { Banner } from '../common/Banner';
import { CopyableValue } from './CopyableValue';

const GROUP_LENGTH = 5;

export function RecoveryCodeCard({ recoveryCode }: { recoveryCode: string }) {
  const { t } = useTranslation();
  const groups = chunk([...recoveryCode], GROUP_LENGTH).map((group) => group.join(''));
  return (
    <>
      <CopyableValue
        label={t('recovery.code')}
        value={groups.join(' ')}
        hint={t('recovery.codeHint')}
        testID="recovery-code"
      />
      <Banner tone="warning" message={t('recovery.shownOnce')} />
    </>
  );
}
