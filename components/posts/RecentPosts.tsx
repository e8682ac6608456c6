import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { HorizontalList } from "../HorizontalList";
import { PhotoImage } from "../PhotoImage";
import { Section } from "../Section";
import { Text } from "../Text";
import { Thumbnail } from "../Thumbnail";
import { Touchable } from "../Touchable";

import { usePosts } from "@/hooks/posts";

const MAX_POST_COUNT = 8;
const THUMBNAIL_SIZE = 128;

/** The newest posts tagged with a crystal. Renders nothing until there are some. */
export function RecentPosts({ crystalId }: { crystalId: string }): ReactNode {
  const navigation = useNavigation();
  const { data: posts = [] } = usePosts({ crystalId });
  if (posts.length === 0) return null;

  function openFeed(): void {
    navigation.navigate("CrystalPosts", { crystalId });
  }

  return (
    <Section title="From the community" link={{ label: "See all posts", onPress: openFeed }}>
      <HorizontalList>
        {posts.slice(0, MAX_POST_COUNT).map((post) => (
          <Touchable
            key={post.id}
            aria-label={`Open post by ${post.authorName}`}
            onPress={() => navigation.navigate("PostDetail", { postId: post.id })}
            width={THUMBNAIL_SIZE}
            gap={4}
          >
            <Thumbnail size={THUMBNAIL_SIZE}>
              <PhotoImage photo={post.photo} />
            </Thumbnail>
            <Text variant="small" numberOfLines={1}>
              {post.authorName}
            </Text>
          </Touchable>
        ))}
      </HorizontalList>
    </Section>
  );
}
