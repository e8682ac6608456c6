import { openURL } from "expo-linking";

import { useServices } from "@/services/Services";

/** Returns a function that starts an email to support. Without a mail app, it shows the address. */
export function useContactSupport(): (subject: string) => void {
  const { supportEmail, showAlert } = useServices();

  return (subject) => {
    openURL(`mailto:${supportEmail}?subject=${encodeURIComponent(subject)}`).catch(() =>
      showAlert("Write to us", `We couldn't open a mail app. Our address is ${supportEmail}.`),
    );
  };
}
