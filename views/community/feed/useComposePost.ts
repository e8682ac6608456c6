import { useNavigation } from "@react-navigation/native";

import { useRequireSignIn } from "@/hooks/useRequireSignIn";

/** Returns a function that opens Compose with the tag `crystalId`, or asks a guest to sign in. */
export function useComposePost(crystalId: string | undefined): () => void {
  const navigation = useNavigation();
  const requireSignIn = useRequireSignIn();
  return () => requireSignIn(() => navigation.navigate("ComposePost", { crystalId }));
}
