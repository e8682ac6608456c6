import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { View, XStack, YStack } from "tamagui";

import { LikeButton } from "../post/LikeButton";
import { PostMenuButton } from "../post/PostMenuButton";
import { formatPostAge } from "../post/formatPostAge";
import { getFrameAspectRatio } from "../post/getFrameAspectRatio";

import type { Crystal, Post } from "@/api/generated";
import { Avatar } from "@/components/Avatar";
import { Badge } from "@/components/Badge";
import { Card } from "@/components/Card";
import { Chip } from "@/components/Chip";
import { PhotoImage } from "@/components/PhotoImage";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";

interface PostCardProps {
  post: Post;
  crystal: Crystal | undefined;
  onOpenMenu: () => void;
}

export function PostCard({ post, crystal, onOpenMenu }: PostCardProps): ReactNode {
  const navigation = useNavigation();

  function openPost(): void {
    navigation.navigate("PostDetail", { postId: post.id });
  }

  return (
    <Card gap={0} padding={0}>
      <XStack alignItems="center" paddingVertical={2} paddingLeft={12} paddingRight={2}>
        <XStack flex={1} alignItems="center" gap={8}>
          <Avatar name={post.authorName} size={28} />
          <Text bold flexShrink={1} numberOfLines={1}>
            {post.authorName}
          </Text>
          <Text variant="small" secondary flexShrink={0}>
            {formatPostAge(post.createdAt, new Date())}
          </Text>
        </XStack>
        <PostMenuButton post={post} variant="plain" onPress={onOpenMenu} />
      </XStack>
      <View>
        <Touchable
          aria-label={`Open post by ${post.authorName}`}
          onPress={openPost}
          aspectRatio={getFrameAspectRatio(post.photo)}
        >
          <PhotoImage photo={post.photo} />
        </Touchable>
        {post.status === "hidden" && (
          <View position="absolute" top={10} left={12} pointerEvents="none">
            <Badge icon="eye-off" label="Under review" fill="$warningBackground" />
          </View>
        )}
      </View>
      <YStack paddingHorizontal={12} paddingVertical={4}>
        {post.caption ? (
          <Text paddingTop={7} numberOfLines={3} onPress={openPost}>
            {post.caption}
          </Text>
        ) : null}
        <XStack alignItems="center" gap={8}>
          {crystal && (
            <Chip
              icon="pricetag"
              label={crystal.name}
              fill="$accentSubtle"
              onPress={() => navigation.navigate("GuideEntry", { crystalId: crystal.id })}
            />
          )}
          <LikeButton post={post} />
        </XStack>
      </YStack>
    </Card>
  );
}
