import { type ReactElement, type ReactNode, useState } from "react";
import { YStack } from "tamagui";

import { PostMenu } from "../actions/PostMenu";

import { FeedSkeleton } from "./FeedSkeleton";
import { PostCard } from "./PostCard";

import type { Post } from "@/api/generated";
import { OfflineBanner } from "@/components/OfflineBanner";
import { PagedList } from "@/components/PagedList";
import { useCrystalsById } from "@/hooks/crystals";
import { type PostFilter, usePosts } from "@/hooks/posts";

interface PostFeedProps {
  filter: PostFilter;
  /** Stay above the list while it scrolls. */
  filterControls?: ReactNode;
  emptyState: ReactElement;
}

export function PostFeed({ filter, filterControls, emptyState }: PostFeedProps): ReactNode {
  const postsQuery = usePosts(filter);
  const crystalsById = useCrystalsById();
  // The post outlives `isMenuOpen`, so that the menu keeps its rows while it slides away.
  const [menuPost, setMenuPost] = useState<Post | null>(null);
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  function openMenu(post: Post): void {
    setMenuPost(post);
    setIsMenuOpen(true);
  }

  return (
    <>
      <YStack gap={4} paddingHorizontal="$screen" paddingBottom={6}>
        {filterControls}
        {postsQuery.data && <OfflineBanner detail="New posts can't load." />}
      </YStack>
      <PagedList
        // Each filter starts at the top of its list.
        key={JSON.stringify(filter)}
        query={postsQuery}
        gap={14}
        skeleton={<FeedSkeleton />}
        emptyState={emptyState}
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
    </>
  );
}
