import { useEffect, useState } from 'react';
import type { LogEntry } from '../../domain/model/logEntry';
import { fetchLogPage, LOG_PAGE_SIZE, type LogFilter } from '../services/activityLog/logEntries';

interface PageRequest {
  filter: LogFilter;
  /** The pages that are already loaded. */
  previousEntries: LogEntry[];
}

type PageOutcome = { request: PageRequest } & ({ page: LogEntry[] } | { error: unknown });

export type LogPages = ReturnType<typeof useLogPages>;

/** The log, newest first, one page at a time. Changing the filter starts again at the first page. */
export function useLogPages(hospitalId: string, initialFilter: LogFilter) {
  const [request, setRequest] = useState<PageRequest>({
    filter: initialFilter,
    previousEntries: [],
  });
  const [latestOutcome, setLatestOutcome] = useState<PageOutcome | null>(null);

  useEffect(() => {
    let isCurrent = true;
    const range = { after: request.previousEntries.at(-1), size: LOG_PAGE_SIZE };
    fetchLogPage(hospitalId, request.filter, range).then(
      (page) => isCurrent && setLatestOutcome({ request, page }),
      (error: unknown) => isCurrent && setLatestOutcome({ request, error }),
    );
    return () => {
      isCurrent = false;
    };
  }, [hospitalId, request]);

  const outcome = latestOutcome?.request === request ? latestOutcome : null;
  const page = outcome && 'page' in outcome ? outcome.page : [];
  const entries = [...request.previousEntries, ...page];
  const setFilter = (filter: LogFilter) => setRequest({ filter, previousEntries: [] });

  return {
    filter: request.filter,
    entries,
    isLoading: outcome === null,
    error: outcome && 'error' in outcome ? outcome.error : null,
    hasMore: page.length === LOG_PAGE_SIZE,
    setFilter,
    refreshEntries: () => setFilter(request.filter),
    /** Also retries a page that failed. */
    loadMore: () => setRequest({ filter: request.filter, previousEntries: entries }),
  };
}
