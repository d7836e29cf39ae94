import { addSeconds } from 'date-fns/addSeconds';
import fc from 'fast-check';
import { DEFAULT_CHAINS, type StepSettings } from '../model/chain';
import { advanceToDueStep, getChainDueTime } from './chainProgress';

const START = new Date('2026-03-02T09:00:00Z');

function buildStep(afterSeconds: number, repeatEverySeconds: number | null = null): StepSettings {
  return { afterSeconds, targets: ['head_nurse'], loud: false, repeatEverySeconds };
}

function getDueSecond(chain: StepSettings[], second: number): number {
  const now = addSeconds(START, second);
  const progress = advanceToDueStep({ chain, escalationStep: 0, stepStartedAt: START }, now);
  return (Number(getChainDueTime(progress, now)) - START.getTime()) / 1000;
}

test('a middle step repeats only until the next step', () => {
  const chain = [buildStep(0, 40), buildStep(100)];
  expect([0, 40, 80].map((second) => getDueSecond(chain, second))).toEqual([40, 80, 100]);
});

test('a last step without an interval repeats every 60 s', () => {
  expect(getDueSecond([buildStep(0)], 0)).toBe(60);
});

test('a late poll does not shift the schedule', () => {
  expect(getDueSecond(DEFAULT_CHAINS.regular, 250.4)).toBe(300);
});

test('any chain at any time has its next alert in the future, within the longest interval', () => {
  const chainArbitrary = fc
    .uniqueArray(fc.integer({ min: 1, max: 3600 }), { maxLength: 5 })
    .chain((seconds) =>
      fc.tuple(
        ...[0, ...seconds.sort((first, second) => first - second)].map((afterSeconds) =>
          fc
            .option(fc.integer({ min: 10, max: 3600 }))
            .map((interval) => buildStep(afterSeconds, interval)),
        ),
      ),
    );
  fc.assert(
    fc.property(chainArbitrary, fc.nat(100_000), (chain, second) => {
      expect(getDueSecond(chain, second)).toBeGreaterThan(second);
      expect(getDueSecond(chain, second)).toBeLessThanOrEqual(second + 3600);
    }),
  );
});
