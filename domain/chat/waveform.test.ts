import fc from 'fast-check';

import { WAVEFORM_BAR_COUNT } from './limits';
import { convertDecibelsToLevel, createWaveform, MAX_LEVEL } from './waveform';

const levelsArbitrary = fc.array(fc.integer({ min: 0, max: MAX_LEVEL }), { maxLength: 1200 });

test.each([
  [-160, 0],
  [-25, 50],
  [3, MAX_LEVEL],
])('%d dBFS is level %d', (decibels, expectedLevel) => {
  expect(convertDecibelsToLevel(decibels)).toBe(expectedLevel);
});

test('a waveform has a fixed bar count for any number of readings', () => {
  fc.assert(
    fc.property(levelsArbitrary, (levels) => {
      expect(createWaveform(levels)).toHaveLength(WAVEFORM_BAR_COUNT);
    }),
  );
});

test('a waveform keeps the loudest reading', () => {
  fc.assert(
    fc.property(levelsArbitrary, (levels) => {
      expect(Math.max(...createWaveform(levels))).toBe(Math.max(0, ...levels));
    }),
  );
});
