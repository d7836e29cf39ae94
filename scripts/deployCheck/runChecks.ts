import { checkCallables } from './callables';
import type { Deployment, Problem } from './deployment';
import { checkIndexes } from './indexes';
import { checkJobHeartbeat } from './jobHeartbeat';
import { checkAnonymousSignIn, checkCustomTokens } from './signIns';
import { checkSite } from './site';

const CHECKS = {
  'Callables are public': checkCallables,
  'Patients can sign in': checkAnonymousSignIn,
  'Custom tokens are signed': checkCustomTokens,
  'Indexes are ready': checkIndexes,
  'The escalation job runs': checkJobHeartbeat,
  'The site and its headers': checkSite,
};

function describeError(error: unknown): Problem[] {
  return [
    {
      finding: `The check could not finish: ${error instanceof Error ? error.message : String(error)}`,
      fix: 'Check the network, the values in .env, and "gcloud auth application-default login".',
    },
  ];
}

/** Runs every check, whether or not another fails. A check has passed if it lists no problem. */
export function runChecks(
  deployment: Deployment,
): Promise<{ name: string; problems: Problem[] }[]> {
  return Promise.all(
    Object.entries(CHECKS).map(async ([name, runCheck]) => ({
      name,
      problems: await runCheck(deployment).catch(describeError),
    })),
  );
}
