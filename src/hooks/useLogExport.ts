import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../i18n/useLanguage';
import { exportLog } from '../services/activityLog/exportLog';
import type { LogFilter } from '../services/activityLog/logEntries';
import { useMemberSession } from './useSession';

export function useLogExport(filter: LogFilter) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { hospital, departments } = useMemberSession();
  const [exportedCount, setExportedCount] = useState<number | null>(null);
  const controllerRef = useRef<AbortController | null>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  /** Resolves to the number of entries, or to null if cancelled. */
  async function startExport(): Promise<number | null> {
    const controller = new AbortController();
    controllerRef.current = controller;
    setExportedCount(0);
    try {
      return await exportLog({
        t,
        language,
        departments,
        hospitalId: hospital.id,
        filter,
        signal: controller.signal,
        onProgress: setExportedCount,
      });
    } finally {
      if (!controller.signal.aborted) setExportedCount(null);
    }
  }

  function cancelExport() {
    controllerRef.current?.abort();
    setExportedCount(null);
  }

  /** `exportedCount` is null while no export runs. */
  return { exportedCount, startExport, cancelExport };
}
