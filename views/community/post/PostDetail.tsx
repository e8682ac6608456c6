import type { ReactNode } from "react";
import { View, XStack, YStack } from "tamagui";

import { LikeButton } from "./LikeButton";
import { getFrameAspectRatio } from "./getFrameAspectRatio";

import type { Post } from "@/api/generated";
import { Avatar } from "@/components/Avatar";
import { Card } from "@/components/Card";
import { Notice } from "@/components/Notice";
import { OfflineBanner } from "@/components/OfflineBanner";
import { PhotoGallery } from "@/components/PhotoGallery";
import { ScreenBody } from "@/components/ScreenBody";
import { SelectableText } from "@/components/SelectableText";
import { Text } from "@/components/Text";
import { GuideLinkSection } from "@/components/crystals/GuideLinkSection";
import { useCrystalsById } from "@/hooks/crystals";
import { formatDate } from "@/utils/dates";

export function PostDetail({ post }: { post: Post }): ReactNode {
  const crystal = useCrystalsById().get(post.crystalId);

  return (
    <ScreenBody>
      <OfflineBanner detail="This post may be out of date." />
      {post.status === "hidden" && (
        <Notice
          icon="eye-off"
          fill="$warningBackground"
          message="Under review. This post is hidden until an editor restores it."
        />
      )}
      <Card gap={0} padding={0} overflow="hidden">
        <View aspectRatio={getFrameAspectRatio(post.photo)}>
          <PhotoGallery photos={[post.photo]} subject={`Post by ${post.authorName}`} />
        </View>
        <YStack gap={8} padding={14} paddingTop={10}>
          <XStack alignItems="center" gap={10}>
            <Avatar name={post.authorName} />
            <YStack flex={1}>
              <Text bold>{post.authorName}</Text>
              <Text variant="small" secondary>
                {formatDate(post.createdAt)}
              </Text>
            </YStack>
            <LikeButton post={post} />
          </XStack>
          {post.caption ? <SelectableText>{post.caption}</SelectableText> : null}
        </YStack>
      </Card>
      {crystal && <GuideLinkSection crystal={crystal} />}
    </ScreenBody>
  );
}
