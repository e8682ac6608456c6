import { useNavigation } from "@react-navigation/native";

import { useAccount } from "./account";
import { useItems } from "./items";
import { useIsOffline } from "./useIsOffline";
import { useRequireSignIn } from "./useRequireSignIn";

import type { RootStackParamList } from "@/constants/routes";
import { showToast } from "@/stores/toast";

type ItemEditParams = RootStackParamList["ItemEdit"];

/** Returns the function that every "add" control calls. It opens Item Edit if a save can succeed. */
export function useAddItem(): (params?: ItemEditParams) => void {
  const navigation = useNavigation();
  const requireSignIn = useRequireSignIn();
  const isOffline = useIsOffline();
  // While either figure is unknown the form opens, and the server enforces the limit on save.
  const itemLimit = useAccount().data?.itemLimit ?? Infinity;
  const itemCount = useItems().data?.length ?? 0;

  function openItemEdit(params: ItemEditParams): void {
    const isNewItem = params?.itemId === undefined;

    if (isOffline) {
      showToast("You're offline. Connect to change your collection.");
    } else if (isNewItem && itemCount >= itemLimit) {
      navigation.navigate("Paywall", { reason: "collection" });
    } else {
      navigation.navigate("ItemEdit", params);
    }
  }

  return (params) => requireSignIn(() => openItemEdit(params));
}
