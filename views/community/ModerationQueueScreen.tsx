import { type ReactNode, useState } from "react";
import { YStack } from "tamagui";

import { QueuedPostList } from "./moderation/QueuedPostList";
import { SuspendedAuthorList } from "./moderation/SuspendedAuthorList";

import { OfflineBanner } from "@/components/OfflineBanner";
import { Screen } from "@/components/Screen";
import { SegmentedControl } from "@/components/SegmentedControl";
import { StackHeader } from "@/components/StackHeader";

const SECTIONS = [
  { value: "posts", label: "Posts to review" },
  { value: "authors", label: "Suspended authors" },
] as const;

export function ModerationQueueScreen(): ReactNode {
  const [section, setSection] = useState<"posts" | "authors">("posts");

  return (
    <Screen>
      <StackHeader title="Moderation" />
      <YStack gap={8} paddingHorizontal="$screen" paddingBottom={12}>
        <SegmentedControl options={SECTIONS} value={section} onChange={setSection} />
        <OfflineBanner detail="Moderating needs a connection." />
      </YStack>
      {section === "posts" ? <QueuedPostList /> : <SuspendedAuthorList />}
    </Screen>
  );
}
