import { addMonths, getUtcMonth } from "../horoscopes/months";

import type { HoroscopeMonth, IdentificationStatistics, Vendor } from "@/api/generated";
import { useAllHoroscopeMonths } from "@/hooks/horoscopes";
import { useIdentificationStatistics } from "@/hooks/identificationStatistics";
import { useModerationQueueCount } from "@/hooks/moderation";
import type { Refetch } from "@/hooks/usePullToRefresh";
import { useVendors } from "@/hooks/vendors";

export interface EditorOverview {
  queuedPostCount: number;
  /** This month and the next, in that order, if they lack a sign. */
  incompleteMonths: HoroscopeMonth[];
  /** The first page of them. */
  vendorsToReview: Vendor[];
  statistics: IdentificationStatistics;
}

interface OverviewQuery {
  data: EditorOverview | undefined;
  error: Error | null;
  refetch: Refetch;
}

function selectIncompleteMonths(summaries: HoroscopeMonth[]): HoroscopeMonth[] {
  const currentMonth = getUtcMonth(new Date());
  return [currentMonth, addMonths(currentMonth, 1)].flatMap((dueMonth) =>
    summaries.filter(({ month, missingSigns }) => month === dueMonth && missingSigns.length > 0),
  );
}

/** Has data only when every part has loaded, so that a failed part never reads as "all done". */
export function useEditorOverview(): OverviewQuery {
  const postCount = useModerationQueueCount();
  const months = useAllHoroscopeMonths();
  const vendors = useVendors({ isReviewDue: true });
  const statistics = useIdentificationStatistics();
  const queries = [postCount, months, vendors, statistics];

  const data =
    postCount.data !== undefined && months.data && vendors.data && statistics.data
      ? {
          queuedPostCount: postCount.data,
          incompleteMonths: selectIncompleteMonths(months.data),
          vendorsToReview: vendors.data,
          statistics: statistics.data,
        }
      : undefined;

  return {
    data,
    error: queries.find(({ error }) => error)?.error ?? null,
    refetch: () => Promise.all(queries.map((query) => query.refetch())),
  };
}
