import { useAlertReadiness } from '../../hooks/useAlertReadiness';
import { Banner } from '../common/Banner';
import { READINESS_ICONS } from './readinessIcons';
import { SoundBlockedBanner } from './SoundBlockedBanner';

/** Names the first thing that keeps alerts from this device, with its fix. Empty when all is well. */
export function ReadinessBanner() {
  const { checks, hasServerFault } = useAlertReadiness();
  // A failing service has its own banner.
  const check = checks.find(
    ({ name, problem }) => problem !== null && !(name === 'server' && hasServerFault),
  );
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
