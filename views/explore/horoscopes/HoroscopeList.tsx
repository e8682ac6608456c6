import { type ReactNode, useState } from "react";

import { HoroscopeCard } from "./HoroscopeCard";

import type { Horoscope } from "@/api/generated";
import { EmptyState } from "@/components/EmptyState";
import { MenuRow } from "@/components/MenuRow";
import { Notice } from "@/components/Notice";
import { RowGroup } from "@/components/RowGroup";
import { Section } from "@/components/Section";
import { SignSheet } from "@/components/horoscopes/SignSheet";
import { ZODIAC_SIGN_LABELS } from "@/constants/crystalLabels";
import { useCrystalsById } from "@/hooks/crystals";
import { useUserSign } from "@/stores/userSign";
import { sortBySign } from "@/utils/zodiac";

/** One month's horoscopes, with the user's sign first. */
export function HoroscopeList({ horoscopes }: { horoscopes: Horoscope[] }): ReactNode {
  const userSign = useUserSign();
  const crystalsById = useCrystalsById();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  if (horoscopes.length === 0) {
    return (
      <EmptyState
        specimen="lapisLazuli"
        title="No horoscopes yet"
        message="Each sign gets a reading and a stone every month. Check back soon."
      />
    );
  }

  const userHoroscope = horoscopes.find(({ sign }) => sign === userSign);
  const otherHoroscopes = sortBySign(horoscopes).filter(({ sign }) => sign !== userSign);

  function renderCard(horoscope: Horoscope): ReactNode {
    return (
      <HoroscopeCard
        key={horoscope.id}
        horoscope={horoscope}
        crystal={crystalsById.get(horoscope.crystalId)}
        isHighlighted={horoscope.sign === userSign}
      />
    );
  }

  return (
    <>
      {userSign ? (
        <Section title="Your sign" link={{ label: "Change", onPress: () => setIsSheetOpen(true) }}>
          {userHoroscope ? (
            renderCard(userHoroscope)
          ) : (
            <Notice
              fill="$confidenceBackground"
              message={`There's no ${ZODIAC_SIGN_LABELS[userSign]} horoscope for this month.`}
            />
          )}
        </Section>
      ) : (
        <RowGroup marginTop={6} backgroundColor="$confidenceBackground">
          <MenuRow
            icon="star-outline"
            label="Choose your sign"
            description="We'll show it first, here and on Home."
            onPress={() => setIsSheetOpen(true)}
          />
        </RowGroup>
      )}
      <Notice icon="sparkles-outline" message="Horoscopes are just for fun." />
      {otherHoroscopes.length > 0 && (
        <Section title={userSign ? "Other signs" : "All signs"}>
          {otherHoroscopes.map(renderCard)}
        </Section>
      )}
      <SignSheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}
