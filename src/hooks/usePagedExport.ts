import { useEffect, useRef, useState } from 'react';
import { exportPages, type CsvLayout } from '../services/csv/exportPages';
import type { PageRange } from '../services/pageRange';

export function usePagedExport<Item>(
  layout: CsvLayout<Item>,
  fetchPage: (range: PageRange<Item>) => Promise<Item[]>,
) {
  const [exportedCount, setExportedCount] = useState<number | null>(null);
  const controllerRef = useRef<AbortController | null>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  /** Resolves to the number of rows, or to null if cancelled. */
  async function startExport(): Promise<number | null> {
    const controller = new AbortController();
    const { signal } = controller;
    controllerRef.current = controller;
    setExportedCount(0);
    try {
      return await exportPages({ ...layout, fetchPage, signal, onProgress: setExportedCount });
    } finally {
      if (!signal.aborted) setExportedCount(null);
    }
  }

  function cancelExport() {
    controllerRef.current?.abort();
    setExportedCount(null);
  }

  /** `exportedCount` is null while no export runs. */
  return { exportedCount, startExport, cancelExport };
}
