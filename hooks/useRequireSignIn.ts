import { useNavigation } from "@react-navigation/native";

import { useIsSignedIn } from "@/stores/session";

/** Returns a function that runs `action` for a signed-in user and asks a guest to sign in. */
export function useRequireSignIn(): (action: () => void) => void {
  const navigation = useNavigation();
  const isSignedIn = useIsSignedIn();

  return (action) => (isSignedIn ? action() : navigation.navigate("SignIn"));
}
