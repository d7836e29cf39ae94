import type { SelectOption } from './ChipGroup';

export function joinOptionLabels(
  options: readonly SelectOption<string>[],
  selection: string | string[],
): string {
  const values = [selection].flat();
  return options
    .filter(({ value }) => values.includes(value))
    .map(({ label }) => label)
    .join(', ');
}
