import { chunk } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { useUnloadWarning } from '../../hooks/useUnloadWarning';
import { Banner } from '../common/Banner';
import { CopyableValue } from './CopyableValue';

const GROUP_LENGTH = 5;
const GROUPS_PER_LINE = 2;

export function RecoveryCodeCard({ recoveryCode }: { recoveryCode: string }) {
  const { t } = useTranslation();
  useUnloadWarning(true);
  const groups = chunk([...recoveryCode], GROUP_LENGTH).map((group) => group.join(''));
  const lines = chunk(groups, GROUPS_PER_LINE).map((line) => line.join(' '));
  return (
    <>
      <CopyableValue
        label={t('recovery.code')}
        value={groups.join(' ')}
        displayText={lines.join('\n')}
        hint={t('recovery.codeHint')}
        testID="recovery-code"
      />
      <Banner tone="warning" message={t('recovery.shownOnce')} />
    </>
  );
}
