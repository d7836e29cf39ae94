import { useEffect, useEffectEvent, useState } from 'react';
import type { PageRange } from '../services/pageRange';

export const PAGE_SIZE = 50;

interface PageRequest<Filter, Item> {
  filter: Filter;
  /** The pages that are already loaded. */
  previousItems: Item[];
}

export type Pages<Filter, Item> = ReturnType<typeof usePages<Filter, Item>>;

/** Loads a list one page at a time. Changing the filter starts again at the first page. */
export function usePages<Filter, Item>(
  initialFilter: Filter,
  fetchPage: (filter: Filter, range: PageRange<Item>) => Promise<Item[]>,
) {
  type Request = PageRequest<Filter, Item>;
  type Outcome = { request: Request } & ({ page: Item[] } | { error: unknown });
  const [request, setRequest] = useState<Request>({ filter: initialFilter, previousItems: [] });
  const [latestOutcome, setLatestOutcome] = useState<Outcome | null>(null);
  const fetchRequestedPage = useEffectEvent(({ filter, previousItems }: Request) =>
    fetchPage(filter, { after: previousItems.at(-1), size: PAGE_SIZE }),
  );

  useEffect(() => {
    let isCurrent = true;
    fetchRequestedPage(request).then(
      (page) => isCurrent && setLatestOutcome({ request, page }),
      (error: unknown) => isCurrent && setLatestOutcome({ request, error }),
    );
    return () => {
      isCurrent = false;
    };
  }, [request]);

  const outcome = latestOutcome?.request === request ? latestOutcome : null;
  const page = outcome && 'page' in outcome ? outcome.page : [];
  const items = [...request.previousItems, ...page];
  const setFilter = (filter: Filter) => setRequest({ filter, previousItems: [] });

  return {
    filter: request.filter,
    items,
    isLoading: outcome === null,
    error: outcome && 'error' in outcome ? outcome.error : null,
    hasMore: page.length === PAGE_SIZE,
    setFilter,
    refreshItems: () => setFilter(request.filter),
    /** Also retries a page that failed. */
    loadMore: () => setRequest({ filter: request.filter, previousItems: items }),
    /** Any page under the current filter, for an export. */
    fetchPage: (range: PageRange<Item>) => fetchPage(request.filter, range),
  };
}
