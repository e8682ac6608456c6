import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { SHOW_COLLECTION_ACTION } from "../showCollectionAction";

import { Button } from "@/components/Button";
import { DetailSkeleton } from "@/components/DetailSkeleton";
import { EmptyState } from "@/components/EmptyState";
import { QueryView } from "@/components/QueryView";
import { ScreenBody } from "@/components/ScreenBody";
import { SignInPrompt } from "@/components/SignInPrompt";
import { useItems } from "@/hooks/items";
import { useIsSignedIn } from "@/stores/session";

/** The body of Item Detail when a link names an item that the device does not hold. */
export function MissingItem(): ReactNode {
  const navigation = useNavigation();
  const isSignedIn = useIsSignedIn();
  const { data, error, isFetching, refetch } = useItems({ refetchOnMount: "always" });

  if (!isSignedIn) {
    return (
      <SignInPrompt
        icon="lock-closed-outline"
        title="Is this your stone?"
        message="Sign in to see it. Collections are private."
      />
    );
  }

  // The device's copy can be out of date, so only a completed download shows that the item is gone.
  const syncedItems = isFetching || error ? undefined : data;

  return (
    <QueryView query={{ data: syncedItems, error, refetch }} skeleton={<DetailSkeleton />}>
      {() => (
        <ScreenBody>
          <EmptyState
            icon="search"
            title="Not in your collection"
            message="This stone has been deleted, or it belongs to another account."
          >
            <Button
              label="See your collection"
              onPress={() => navigation.dispatch(SHOW_COLLECTION_ACTION)}
            />
          </EmptyState>
        </ScreenBody>
      )}
    </QueryView>
  );
}
