import type { ReactNode } from "react";

import { EmptyFeed } from "./feed/EmptyFeed";
import { PostFeed } from "./feed/PostFeed";
import { useComposePost } from "./feed/useComposePost";

import { IconButton } from "@/components/IconButton";
import { Screen } from "@/components/Screen";
import { StackHeader } from "@/components/StackHeader";
import type { ScreenProps } from "@/constants/routes";
import { useCrystalsById } from "@/hooks/crystals";

export function CrystalPostsScreen({ route }: ScreenProps<"CrystalPosts">): ReactNode {
  const { crystalId } = route.params;
  const crystalName = useCrystalsById().get(crystalId)?.name;
  const composePost = useComposePost(crystalId);

  return (
    <Screen>
      <StackHeader title={crystalName && `${crystalName} posts`}>
        <IconButton icon="add" label="New post" variant="primary" onPress={composePost} />
      </StackHeader>
      <PostFeed
        filter={{ crystalId }}
        emptyState={<EmptyFeed crystalName={crystalName} onCompose={composePost} />}
      />
    </Screen>
  );
}
