import { type ReactNode, useState } from "react";
import { YStack } from "tamagui";

import { QueuedPostList } from "./moderation/QueuedPostList";
import { SuspendedAuthorList } from "./moderation/SuspendedAuthorList";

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
      <YStack paddingHorizontal="$screen" paddingBottom={12}>
        <SegmentedControl options={SECTIONS} value={section} onChange={setSection} />
      </YStack>
      {section === "posts" ? <QueuedPostList /> : <SuspendedAuthorList />}
    </Screen>
  );
}
