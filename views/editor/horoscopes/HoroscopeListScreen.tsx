import type { ReactNode } from "react";

import { ContentListScreen } from "../lists/ContentListScreen";

import { HoroscopeMatches } from "./HoroscopeMatches";
import { MonthBrowser } from "./MonthBrowser";
import { getUtcMonth } from "./months";

import type { ScreenProps } from "@/constants/routes";

export function HoroscopeListScreen({
  navigation,
  route,
}: ScreenProps<"EditorHoroscopes">): ReactNode {
  return (
    <ContentListScreen title="Horoscopes" searchPlaceholder="Search every month">
      {(search) =>
        search ? (
          <HoroscopeMatches search={search} />
        ) : (
          <MonthBrowser
            month={route.params?.month ?? getUtcMonth(new Date())}
            onMonthChange={(month) => navigation.setParams({ month })}
          />
        )
      }
    </ContentListScreen>
  );
}
