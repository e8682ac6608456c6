import { useNavigation, usePreventRemove, useRoute } from "@react-navigation/native";

import { useConfirmation } from "./useConfirmation";
import { isScreenFinished } from "./useFinishScreen";

const UNSAVED_PROMPT = {
  title: "Discard changes?",
  message: "What you've entered here hasn't been saved.",
  confirmLabel: "Discard",
  cancelLabel: "Keep editing",
};

const SUBMITTING_PROMPT = {
  title: "Leave while saving?",
  message: "If the save doesn't go through, you'll lose what you've entered here.",
  confirmLabel: "Leave",
  cancelLabel: "Stay",
};

interface FormStatus {
  isDirty: boolean;
  isSubmitting?: boolean;
}

/**
 * Asks before any way of leaving (button, swipe, Android back) drops a form's unsaved changes.
 * `useFinishScreen` closes the screen without the question.
 */
export function useDiscardPrompt({ isDirty, isSubmitting = false }: FormStatus): void {
  const navigation = useNavigation();
  const route = useRoute();
  const requestConfirmation = useConfirmation();

  usePreventRemove(isDirty, ({ data }) => {
    if (isScreenFinished(route.key)) return navigation.dispatch(data.action);

    requestConfirmation({
      ...(isSubmitting ? SUBMITTING_PROMPT : UNSAVED_PROMPT),
      onConfirm: () => {
        // If a save has closed this screen under the prompt, the action would close another one.
        if (!isScreenFinished(route.key)) navigation.dispatch(data.action);
      },
    });
  });
}
