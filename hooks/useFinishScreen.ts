import { useNavigation, useRoute } from "@react-navigation/native";

import { playSuccessHaptic } from "@/services/playSuccessHaptic";
import { showToast } from "@/stores/toast";

// Not React state: the discard prompt reads it while the screen closes, before the next render.
const finishedRouteKeys = new Set<string>();

export function isScreenFinished(routeKey: string): boolean {
  return finishedRouteKeys.has(routeKey);
}

/** Returns a function that confirms a screen's task with `message`, and closes the screen. */
export function useFinishScreen(): (message: string, closeScreen?: () => void) => void {
  const navigation = useNavigation();
  const route = useRoute();

  return (message, closeScreen = navigation.goBack) => {
    finishedRouteKeys.add(route.key);
    playSuccessHaptic();
    showToast(message);
    // A user who left during the request must stay on the screen that they are on now.
    if (navigation.isFocused()) closeScreen();
  };
}
