import { useServices } from "@/services/Services";

export interface Confirmation {
  title: string;
  /** What will happen. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
}

/** Returns a function that asks, in the phone's own dialog, before a destructive action. */
export function useConfirmation(): (confirmation: Confirmation) => void {
  const { showAlert } = useServices();

  return ({ title, message, confirmLabel, cancelLabel = "Cancel", onConfirm }) => {
    showAlert(
      title,
      message,
      [
        { text: cancelLabel, style: "cancel" },
        { text: confirmLabel, style: "destructive", onPress: () => onConfirm() },
      ],
      { cancelable: true },
    );
  };
}
