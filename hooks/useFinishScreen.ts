import { useNavigation } from "@react-navigation/native";

import { playSuccessHaptic } from "@/services/playSuccessHaptic";
import { showToast } from "@/stores/toast";

/** Returns a function that confirms a screen's task with `message`, and closes the screen. */
export function useFinishScreen(): (message: string, closeScreen?: () => void) => void {
  const navigation = useNavigation();

  return (message, closeScreen = navigation.goBack) => {
    playSuccessHaptic();
    showToast(message);
    // A user who left during the request must stay on the screen that they are on now.
    if (navigation.isFocused()) closeScreen();
  };
}
