import { useNavigation } from "@react-navigation/native";
import * as Haptics from "expo-haptics";

import { showToast } from "@/stores/toast";

/** Returns a function that confirms a screen's task with `message`, and closes the screen. */
export function useFinishScreen(): (message: string) => void {
  const navigation = useNavigation();

  return (message) => {
    void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
    showToast(message);
    // If the user left during the request, going back would close another screen.
    if (navigation.isFocused()) navigation.goBack();
  };
}
