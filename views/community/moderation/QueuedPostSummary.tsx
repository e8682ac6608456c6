import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { XStack, YStack } from "tamagui";

import { REPORT_REASONS } from "../actions/reportReasons";
import { formatPostAge } from "../post/formatPostAge";

import type { QueuedPost } from "@/api/generated";
import { Badge } from "@/components/Badge";
import { PhotoImage } from "@/components/PhotoImage";
import { Text } from "@/components/Text";
import { Thumbnail } from "@/components/Thumbnail";
import { Touchable } from "@/components/Touchable";
import { formatCount } from "@/utils/formatCount";

const THUMBNAIL_SIZE = 88;

export function QueuedPostSummary({ post }: { post: QueuedPost }): ReactNode {
  const navigation = useNavigation();

  return (
    <>
      <Touchable
        onPress={() => navigation.navigate("PostDetail", { postId: post.id })}
        flexDirection="row"
        gap={12}
      >
        <Thumbnail size={THUMBNAIL_SIZE}>
          <PhotoImage photo={post.photo} />
        </Thumbnail>
        <YStack flex={1}>
          <Text bold>{post.authorName}</Text>
          <Text variant="small" secondary>
            {formatCount(post.reportCount, "report")} · {formatPostAge(post.createdAt, new Date())}
          </Text>
          <Text variant="small" secondary={post.caption === ""} paddingTop={4} numberOfLines={3}>
            {post.caption || "No caption"}
          </Text>
        </YStack>
      </Touchable>
      <XStack flexWrap="wrap" gap={6}>
        {post.status === "hidden" ? (
          <Badge icon="eye-off" label="Hidden" fill="$warningBackground" />
        ) : (
          <Badge icon="eye" label="In the feed" fill="$selectedBackground" />
        )}
        {post.reasonCounts.map(({ reason, count }) => (
          <Badge
            key={reason}
            label={`${REPORT_REASONS[reason].label} × ${count}`}
            fill="$accentSubtle"
          />
        ))}
      </XStack>
    </>
  );
}
