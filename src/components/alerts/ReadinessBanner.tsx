import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import type { ReadinessCheck, ReadinessCheckName } from '../../hooks/readinessChecks';
import { useAlertReadiness } from '../../hooks/useAlertReadiness';
import { Banner } from '../common/Banner';
import { READINESS_ICONS } from './readinessIcons';
import { SoundBlockedBanner } from './SoundBlockedBanner';

/** The board has its own banners for blocked sound and for the server. */
const SHARED_POST_CHECKS: ReadinessCheckName[] = ['permission', 'volume', 'background', 'battery'];

function FirstProblemBanner({ checks }: { checks: ReadinessCheck[] }) {
  const check = checks.find(({ problem }) => problem !== null && !problem.isOptional);
  if (!check?.problem) return null;
  if (check.name === 'sound') return <SoundBlockedBanner />;

  const isWarning = check.name === 'battery';
  return (
    <Banner
      tone={isWarning ? 'warning' : 'emergency'}
      filled={!isWarning}
      icon={READINESS_ICONS[check.name].problem}
      title={check.problem.title}
      message={check.problem.hint}
      action={check.problem.fix}
    />
  );
}

/** Names the first thing that keeps alerts from this device, with its fix. Empty when all is well. */
export function ReadinessBanner() {
  const { checks, hasServerFault } = useAlertReadiness();
  // A failing service has its own banner.
  const listedChecks = checks.filter(({ name }) => name !== 'server' || !hasServerFault);
  return <FirstProblemBanner checks={listedChecks} />;
}

/** Empty in a browser, where a shared post needs no notifications. */
export function SharedPostReadinessBanner() {
  const { t } = useTranslation();
  const { checks } = useAlertReadiness();
  if (Platform.OS === 'web') return null;
  const listedChecks = checks
    .filter(({ name }) => SHARED_POST_CHECKS.includes(name))
    .map(({ name, problem }) =>
      name === 'permission' && problem
        ? { name, problem: { ...problem, hint: t('readiness.permission.postHint') } }
        : { name, problem },
    );
  return <FirstProblemBanner checks={listedChecks} />;
}
