import { useServices } from "@/services/Services";

/** Returns a function that explains a denied permission, and offers the phone's Settings. */
export function useSettingsPrompt(): (title: string, message: string) => void {
  const { showAlert, openSettings } = useServices();

  return (title, message) =>
    showAlert(title, message, [
      { text: "Not now", style: "cancel" },
      { text: "Open Settings", onPress: () => void openSettings() },
    ]);
}
