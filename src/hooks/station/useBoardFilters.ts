import { useEffect, useState } from 'react';
import { DEFAULT_BOARD_FILTERS, type BoardFilters } from '../../../domain/station/boardFilters';
import { storedBoardFilters } from '../../services/station/boardFilterStorage';

export function useBoardFilters(memberId: string) {
  const [filters, setFilters] = useState<BoardFilters | null>(null);

  useEffect(() => {
    void storedBoardFilters.read().then((stored) => {
      if (stored?.memberId === memberId) setFilters((current) => current ?? stored.filters);
    });
  }, [memberId]);

  function saveFilters(nextFilters: BoardFilters): void {
    setFilters(nextFilters);
    storedBoardFilters.write({ memberId, filters: nextFilters });
  }

  return { filters: filters ?? DEFAULT_BOARD_FILTERS, saveFilters };
}
