import { type ReactNode, useState } from "react";

import { PostMenu } from "./actions/PostMenu";
import { PostDetail } from "./post/PostDetail";
import { PostMenuButton } from "./post/PostMenuButton";

import { hasErrorCode } from "@/api/ApiError";
import { Button } from "@/components/Button";
import { DetailSkeleton } from "@/components/DetailSkeleton";
import { EmptyState } from "@/components/EmptyState";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { StackHeader } from "@/components/StackHeader";
import type { ScreenProps } from "@/constants/routes";
import { usePost } from "@/hooks/posts";

export function PostDetailScreen({ navigation, route }: ScreenProps<"PostDetail">): ReactNode {
  const postQuery = usePost(route.params.postId);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  // A list's copy stays in `data` after the server has reported the post gone.
  const menuPost = hasErrorCode(postQuery.error, "not_found") ? undefined : postQuery.data;

  const notFoundState = (
    <EmptyState
      icon="eye-off-outline"
      title="This post isn't available"
      message="It may have been deleted, or it may be under review."
    >
      <Button
        label="See other posts"
        onPress={() => navigation.popTo("Tabs", { screen: "Community" })}
      />
    </EmptyState>
  );

  return (
    <Screen>
      <StackHeader title="Post">
        {menuPost && <PostMenuButton post={menuPost} onPress={() => setIsMenuOpen(true)} />}
      </StackHeader>
      <QueryView query={postQuery} skeleton={<DetailSkeleton />} notFoundState={notFoundState}>
        {(post) => <PostDetail post={post} />}
      </QueryView>
      {menuPost && (
        <PostMenu
          post={menuPost}
          isOpen={isMenuOpen}
          onClose={() => setIsMenuOpen(false)}
          onActionSuccess={navigation.goBack}
        />
      )}
    </Screen>
  );
}
