import { useNavigation, usePreventRemove } from "@react-navigation/native";

import { useConfirmation } from "./useConfirmation";

interface FormStatus {
  isDirty: boolean;
  isSubmitting: boolean;
}

/**
 * Asks before any way of leaving (button, swipe, Android back) drops a form's unsaved changes.
 * A form's `onSubmit` can navigate away without the question.
 */
export function useDiscardPrompt({ isDirty, isSubmitting }: FormStatus): void {
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();

  usePreventRemove(isDirty && !isSubmitting, ({ data }) => {
    requestConfirmation({
      title: "Discard changes?",
      message: "What you've entered here hasn't been saved.",
      confirmLabel: "Discard",
      cancelLabel: "Keep editing",
      onConfirm: () => navigation.dispatch(data.action),
    });
  });
}
