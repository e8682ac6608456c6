import * as Haptics from "expo-haptics";
import type { ReactNode } from "react";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from "react-native-reanimated";

import type { Post } from "@/api/generated";
import { Icon } from "@/components/Icon";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { usePostLike } from "@/hooks/posts";
import { useRequireSignIn } from "@/hooks/useRequireSignIn";
import { formatCount } from "@/utils/formatCount";

const BOUNCE_SCALE = 1.35;
const GROW_TIMING = { duration: 90 };
const SHRINK_SPRING = { duration: 300, dampingRatio: 0.4 };

/** Sits at the trailing edge of its row. */
export function LikeButton({ post }: { post: Post }): ReactNode {
  const { isLiked, likeCount, toggleLike } = usePostLike(post);
  const requireSignIn = useRequireSignIn();
  const scale = useSharedValue(1);
  const heartStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  function toggleLikeWithFeedback(): void {
    toggleLike();
    void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light);
    if (isLiked) return;
    // Reanimated skips the animation when the system asks for reduced motion.
    scale.set(withSequence(withTiming(BOUNCE_SCALE, GROW_TIMING), withSpring(1, SHRINK_SPRING)));
  }

  return (
    <Touchable
      aria-label={`${isLiked ? "Unlike" : "Like"}, ${formatCount(likeCount, "like")}`}
      onPress={() => requireSignIn(toggleLikeWithFeedback)}
      flexDirection="row"
      alignItems="center"
      justifyContent="flex-end"
      gap={5}
      minWidth={56}
      minHeight="$touch"
      marginLeft="auto"
    >
      <Animated.View style={heartStyle}>
        <Icon
          name={isLiked ? "heart" : "heart-outline"}
          size={24}
          colour={isLiked ? "$like" : "$text"}
        />
      </Animated.View>
      <Text>{likeCount.toLocaleString("en-GB")}</Text>
    </Touchable>
  );
}
