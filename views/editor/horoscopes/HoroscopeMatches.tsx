import type { ReactNode } from "react";

import { CONTENT_ROW_GAP } from "../lists/ContentRow";
import { EmptyList } from "../lists/EmptyList";

import { HoroscopeRow } from "./HoroscopeRow";

import { PagedList } from "@/components/PagedList";
import { ZODIAC_SIGN_LABELS } from "@/constants/crystalLabels";
import { useAllHoroscopes } from "@/hooks/horoscopes";
import { formatMonth } from "@/utils/dates";

export function HoroscopeMatches({ search }: { search: string }): ReactNode {
  const query = useAllHoroscopes({ search });

  return (
    <PagedList
      query={query}
      gap={CONTENT_ROW_GAP}
      emptyState={<EmptyList pluralNoun="horoscopes" search={search} />}
      renderRow={({ month, sign, text }) => (
        <HoroscopeRow
          title={`${ZODIAC_SIGN_LABELS[sign]}, ${formatMonth(month)}`}
          month={month}
          sign={sign}
          text={text}
        />
      )}
    />
  );
}
