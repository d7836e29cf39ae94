interface LabelledBed {
  id: string;
  label: string;
}

/** One label for each run of neighbouring beds among `roomIds`: `['501 A–502 D', '504 B']`. */
export function listBedRanges(sortedBeds: LabelledBed[], roomIds: string[]): string[] {
  const isIncluded = (bed: LabelledBed | undefined) =>
    bed !== undefined && roomIds.includes(bed.id);
  const firstBeds = sortedBeds.filter(
    (bed, index) => isIncluded(bed) && !isIncluded(sortedBeds[index - 1]),
  );
  const lastBeds = sortedBeds.filter(
    (bed, index) => isIncluded(bed) && !isIncluded(sortedBeds[index + 1]),
  );
  return firstBeds.map((firstBed, index) => {
    const lastBed = lastBeds[index] ?? firstBed;
    return firstBed === lastBed ? firstBed.label : `${firstBed.label}–${lastBed.label}`;
  });
}
