import type { ReactNode } from "react";
import { XStack } from "tamagui";

import { CollectionMenu } from "./CollectionMenu";
import { CollectionBrowser } from "./grid/CollectionBrowser";
import { EmptyCollection } from "./grid/EmptyCollection";
import { GridSkeleton } from "./grid/GridSkeleton";
import { ItemCountBadge } from "./grid/ItemCountBadge";

import { IconButton } from "@/components/IconButton";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { SignInPrompt } from "@/components/SignInPrompt";
import { TabHeader } from "@/components/TabHeader";
import { useItems } from "@/hooks/items";
import { useAddItem } from "@/hooks/useAddItem";
import { useIsOffline } from "@/hooks/useIsOffline";
import { useIsSignedIn } from "@/stores/session";

export function CollectionScreen(): ReactNode {
  const isSignedIn = useIsSignedIn();
  const isOffline = useIsOffline();
  const itemsQuery = useItems();
  const addItem = useAddItem();

  if (!isSignedIn) {
    return (
      <Screen>
        <TabHeader title="Collection" />
        <SignInPrompt
          specimen="agate"
          title="A home for your stones"
          message="Sign in to keep each one's photos, its story and where it lives."
        />
      </Screen>
    );
  }

  return (
    <Screen>
      <TabHeader title="Collection">
        <ItemCountBadge />
        <XStack marginHorizontal={-3}>
          <CollectionMenu />
          <IconButton
            icon="add"
            label="Add a stone"
            variant="primary"
            disabled={isOffline}
            onPress={() => addItem()}
          />
        </XStack>
      </TabHeader>
      <QueryView query={itemsQuery} skeleton={<GridSkeleton />}>
        {(items) => (items.length > 0 ? <CollectionBrowser items={items} /> : <EmptyCollection />)}
      </QueryView>
    </Screen>
  );
}
