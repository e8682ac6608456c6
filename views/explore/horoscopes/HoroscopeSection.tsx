import { type ReactNode, useState } from "react";
import { RefreshControl } from "react-native";
import { YStack } from "tamagui";

import { HoroscopeList } from "./HoroscopeList";

import { CardListSkeleton } from "@/components/CardListSkeleton";
import { OfflineBanner } from "@/components/OfflineBanner";
import { QueryView } from "@/components/QueryView";
import { ScreenBody } from "@/components/ScreenBody";
import { MonthPager } from "@/components/horoscopes/MonthPager";
import { useHoroscopeMonths, useLatestHoroscopes, useMonthHoroscopes } from "@/hooks/horoscopes";
import { usePullToRefresh } from "@/hooks/usePullToRefresh";

const skeleton = <CardListSkeleton hasHeading cardCount={2} cardHeight={240} />;

export function HoroscopeSection(): ReactNode {
  // Null stands for the latest month, which is kept on the device and follows new releases.
  const [earlierMonth, setEarlierMonth] = useState<string | null>(null);
  const latestQuery = useLatestHoroscopes();
  const earlierQuery = useMonthHoroscopes(earlierMonth);
  const monthsQuery = useHoroscopeMonths();

  const query = earlierMonth === null ? latestQuery : earlierQuery;
  const latestMonth = latestQuery.data?.[0]?.month;
  const refreshProps = usePullToRefresh(() =>
    Promise.all([query.refetch(), monthsQuery.refetch()]),
  );

  return (
    <YStack flex={1}>
      {latestMonth !== undefined && (
        <MonthPager
          months={monthsQuery.data ?? [latestMonth]}
          month={earlierMonth ?? latestMonth}
          onChange={(month) => setEarlierMonth(month === latestMonth ? null : month)}
        />
      )}
      <QueryView key={earlierMonth} query={query} skeleton={skeleton}>
        {(horoscopes) => (
          <ScreenBody refreshControl={<RefreshControl {...refreshProps} />}>
            <OfflineBanner detail="Other months will load when you're back." />
            <HoroscopeList horoscopes={horoscopes} />
          </ScreenBody>
        )}
      </QueryView>
    </YStack>
  );
}
