import type { ReactNode } from "react";

import type { Post } from "@/api/generated";
import type { ButtonVariant } from "@/components/Button";
import { IconButton } from "@/components/IconButton";
import { useRequireSignIn } from "@/hooks/useRequireSignIn";

interface PostMenuButtonProps {
  post: Post;
  variant?: ButtonVariant;
  onPress: () => void;
}

export function PostMenuButton({ post, variant, onPress }: PostMenuButtonProps): ReactNode {
  const requireSignIn = useRequireSignIn();

  return (
    <IconButton
      icon="ellipsis-horizontal"
      label={`Options for post by ${post.authorName}`}
      variant={variant}
      onPress={() => requireSignIn(onPress)}
    />
  );
}
