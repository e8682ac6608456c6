import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { ContentRow, THUMBNAIL_SIZE } from "../lists/ContentRow";

import type { ZodiacSign } from "@/api/generated";
import { SignIcon } from "@/components/horoscopes/SignIcon";
import { splitHeadline } from "@/components/horoscopes/splitHeadline";

interface HoroscopeRowProps {
  title: string;
  month: string;
  sign: ZodiacSign;
  /** Undefined for a horoscope that has not been written. */
  text?: string;
}

export function HoroscopeRow({ title, month, sign, text }: HoroscopeRowProps): ReactNode {
  const navigation = useNavigation();

  return (
    <ContentRow
      title={title}
      description={text ? splitHeadline(text).headline : "Not written yet"}
      thumbnail={
        <SignIcon
          sign={sign}
          size={THUMBNAIL_SIZE}
          fill={text ? undefined : "$warningBackground"}
        />
      }
      onPress={() => navigation.navigate("EditorHoroscopeForm", { month, sign })}
    />
  );
}
