import type { ReactNode } from "react";

import { EmptyFeed } from "./feed/EmptyFeed";
import { FeedFilters } from "./feed/FeedFilters";
import { PostFeed } from "./feed/PostFeed";
import { useComposePost } from "./feed/useComposePost";

import { IconButton } from "@/components/IconButton";
import { Screen } from "@/components/Screen";
import { TabHeader } from "@/components/TabHeader";
import type { TabScreenProps } from "@/constants/routes";
import { useCrystalsById } from "@/hooks/crystals";

export function CommunityScreen({ navigation, route }: TabScreenProps<"Community">): ReactNode {
  const filter = route.params ?? {};
  const crystalName = useCrystalsById().get(filter.crystalId)?.name;
  const composePost = useComposePost(filter.crystalId);

  return (
    <Screen>
      <TabHeader title="Community">
        <IconButton
          icon="shield-checkmark-outline"
          label="Community guidelines"
          onPress={() => navigation.navigate("CommunityGuidelines")}
        />
        <IconButton icon="add" label="New post" variant="primary" onPress={composePost} />
      </TabHeader>
      <PostFeed
        filter={filter}
        filterControls={
          <FeedFilters
            filter={filter}
            crystalName={crystalName}
            onChange={navigation.replaceParams}
          />
        }
        emptyState={
          <EmptyFeed isMine={filter.mine} crystalName={crystalName} onCompose={composePost} />
        }
      />
    </Screen>
  );
}
