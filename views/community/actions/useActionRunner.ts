import { useMutation } from "@tanstack/react-query";

import { toApiError } from "@/api/ApiError";
import { type Confirmation, useConfirmation } from "@/hooks/useConfirmation";
import { showToast } from "@/stores/toast";

export interface Action {
  confirmation?: Omit<Confirmation, "onConfirm">;
  sendRequest: () => Promise<void>;
  successMessage: string;
}

interface ActionRunnerOptions {
  /** False while the caller does not show `error`. A failure is then shown as a toast. */
  isErrorVisible?: boolean;
  onSuccess?: () => void;
}

interface ActionRunner {
  runAction: (action: Action) => void;
  isPending: boolean;
  error: Error | null;
  clearError: () => void;
}

/** Confirms, sends and announces the actions on one post or author, whose ID is `subjectId`. */
export function useActionRunner(
  subjectId: string,
  { isErrorVisible = true, onSuccess }: ActionRunnerOptions = {},
): ActionRunner {
  const requestConfirmation = useConfirmation();
  const { mutate, reset, isPending, error } = useMutation({
    // The key resets the mutation when a list recycles the cell for another subject.
    mutationKey: ["action", subjectId],
    mutationFn: (action: Action) => action.sendRequest(),
    onSuccess: (_result, action) => showToast(action.successMessage),
    onError: (failure) => {
      if (!isErrorVisible) showToast(`That didn't go through. ${toApiError(failure).message}`);
    },
  });

  function runAction(action: Action): void {
    const onConfirm = (): void => mutate(action, { onSuccess });
    if (action.confirmation) requestConfirmation({ ...action.confirmation, onConfirm });
    else onConfirm();
  }

  function clearError(): void {
    if (error) reset();
  }

  return { runAction, isPending, error, clearError };
}
