import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { Avatar } from "@/components/Avatar";
import { Chip } from "@/components/Chip";
import { Touchable } from "@/components/Touchable";
import { useAccount } from "@/hooks/account";
import { useIsSignedIn } from "@/stores/session";

export function ProfileButton(): ReactNode {
  const navigation = useNavigation();
  const isSignedIn = useIsSignedIn();
  const { data: user } = useAccount();

  if (!isSignedIn) {
    return <Chip label="Sign in" fill="$accent" onPress={() => navigation.navigate("SignIn")} />;
  }

  return (
    <Touchable aria-label="Profile" padding={3} onPress={() => navigation.navigate("Profile")}>
      <Avatar name={user?.displayName ?? ""} size={38} />
    </Touchable>
  );
}
