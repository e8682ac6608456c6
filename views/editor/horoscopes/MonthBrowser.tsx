import type { ReactNode } from "react";
import { RefreshControl } from "react-native";

import { MonthSigns } from "./MonthSigns";
import { listEditableMonths } from "./months";

import { QueryView } from "@/components/QueryView";
import { ScreenBody } from "@/components/ScreenBody";
import { MonthPager } from "@/components/horoscopes/MonthPager";
import { useAllHoroscopeMonths, useAllHoroscopes } from "@/hooks/horoscopes";
import { usePullToRefresh } from "@/hooks/usePullToRefresh";

interface MonthBrowserProps {
  month: string;
  onMonthChange: (month: string) => void;
}

export function MonthBrowser({ month, onMonthChange }: MonthBrowserProps): ReactNode {
  const { data: summaries = [] } = useAllHoroscopeMonths();
  const query = useAllHoroscopes({ month });
  const refreshProps = usePullToRefresh(query.refetch);
  const months = listEditableMonths([month, ...summaries.map((summary) => summary.month)]);

  return (
    <>
      <MonthPager months={months} month={month} onChange={onMonthChange} />
      <QueryView query={query}>
        {(horoscopes) => (
          <ScreenBody key={month} refreshControl={<RefreshControl {...refreshProps} />}>
            <MonthSigns month={month} horoscopes={horoscopes} />
          </ScreenBody>
        )}
      </QueryView>
    </>
  );
}
