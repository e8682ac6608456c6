import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { ContentRow, THUMBNAIL_SIZE } from "../lists/ContentRow";

import type { EditorOverview } from "./useEditorOverview";

import { IconCircle } from "@/components/IconCircle";
import { Notice } from "@/components/Notice";
import { Section } from "@/components/Section";
import { ZODIAC_SIGN_LABELS } from "@/constants/crystalLabels";
import { formatMonthName } from "@/utils/dates";
import { formatCount } from "@/utils/formatCount";

const DUE_ICON_STYLE = {
  size: THUMBNAIL_SIZE,
  fill: "$warningBackground",
  colour: "$accentText",
} as const;
const QUEUE_ICONS = {
  waiting: { icon: "flag", fill: "$dangerBackground", colour: "$dangerText" },
  empty: { icon: "checkmark-done", fill: "$selectedBackground", colour: "$selectedBorder" },
} as const;

export function AttentionSection({ overview }: { overview: EditorOverview }): ReactNode {
  const navigation = useNavigation();
  const { queuedPostCount, incompleteMonths, vendorsToReview } = overview;
  const isQueueEmpty = queuedPostCount === 0;

  return (
    <Section title="Needs attention">
      <ContentRow
        title={`${isQueueEmpty ? "No posts" : formatCount(queuedPostCount, "post")} to review`}
        description="Moderation queue"
        thumbnail={
          <IconCircle {...QUEUE_ICONS[isQueueEmpty ? "empty" : "waiting"]} size={THUMBNAIL_SIZE} />
        }
        onPress={() => navigation.navigate("ModerationQueue")}
      />
      {incompleteMonths.map(({ month, missingSigns }) => (
        <ContentRow
          key={month}
          title={`${formatCount(missingSigns.length, "horoscope")} missing for ${formatMonthName(month)}`}
          description={missingSigns.map((sign) => ZODIAC_SIGN_LABELS[sign]).join(", ")}
          thumbnail={<IconCircle {...DUE_ICON_STYLE} icon="moon" />}
          onPress={() => navigation.navigate("EditorHoroscopes", { month })}
        />
      ))}
      {vendorsToReview.length > 0 && (
        <ContentRow
          title="Badges not reviewed for a year"
          description={vendorsToReview.map(({ name }) => name).join(", ")}
          thumbnail={<IconCircle {...DUE_ICON_STYLE} icon="time" />}
          onPress={() => navigation.navigate("EditorVendors", { isReviewDue: true })}
        />
      )}
      {incompleteMonths.length === 0 && vendorsToReview.length === 0 && (
        <Notice
          icon="checkmark-circle-outline"
          message="Next month's horoscopes are written, and every vendor badge is up to date."
        />
      )}
    </Section>
  );
}
