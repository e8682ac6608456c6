import { type ReactNode, useState } from "react";
import { YStack } from "tamagui";

import { PostMenu } from "./actions/PostMenu";
import { EmptyFeed } from "./feed/EmptyFeed";
import { FeedFilters } from "./feed/FeedFilters";
import { FeedSkeleton } from "./feed/FeedSkeleton";
import { PostCard } from "./feed/PostCard";

import type { Post } from "@/api/generated";
import { IconButton } from "@/components/IconButton";
import { OfflineBanner } from "@/components/OfflineBanner";
import { PagedList } from "@/components/PagedList";
import { Screen } from "@/components/Screen";
import { TabHeader } from "@/components/TabHeader";
import type { TabScreenProps } from "@/constants/routes";
import { useCrystalsById } from "@/hooks/crystals";
import { usePosts } from "@/hooks/posts";
import { useRequireSignIn } from "@/hooks/useRequireSignIn";

export function CommunityScreen({ navigation, route }: TabScreenProps<"Community">): ReactNode {
  const filter = route.params ?? {};
  const postsQuery = usePosts(filter);
  const crystalsById = useCrystalsById();
  const requireSignIn = useRequireSignIn();
  // The post outlives `isMenuOpen`, so that the menu keeps its rows while it slides away.
  const [menuPost, setMenuPost] = useState<Post | null>(null);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const crystalName = crystalsById.get(filter.crystalId)?.name;

  function openMenu(post: Post): void {
    setMenuPost(post);
    setIsMenuOpen(true);
  }

  function composePost(): void {
    requireSignIn(() => navigation.navigate("ComposePost", { crystalId: filter.crystalId }));
  }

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
      <YStack gap={4} marginTop={-6} paddingHorizontal="$screen" paddingBottom={6}>
        <FeedFilters
          filter={filter}
          crystalName={crystalName}
          onChange={navigation.replaceParams}
        />
        {postsQuery.data && <OfflineBanner detail="New posts can't load." />}
      </YStack>
      <PagedList
        // Each filter starts at the top of its list.
        key={JSON.stringify(filter)}
        query={postsQuery}
        gap={14}
        skeleton={<FeedSkeleton />}
        emptyState={
          <EmptyFeed isMine={filter.mine} crystalName={crystalName} onCompose={composePost} />
        }
        renderRow={(post) => (
          <PostCard
            post={post}
            crystal={crystalsById.get(post.crystalId)}
            onOpenMenu={() => openMenu(post)}
          />
        )}
      />
      {menuPost && (
        <PostMenu post={menuPost} isOpen={isMenuOpen} onClose={() => setIsMenuOpen(false)} />
      )}
    </Screen>
  );
}
