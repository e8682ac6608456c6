import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useState } from "react";

import { ActionSheet } from "@/components/ActionSheet";
import { IconButton } from "@/components/IconButton";
import type { MenuRowProps } from "@/components/MenuRow";

export function CollectionMenu(): ReactNode {
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);

  const actions: MenuRowProps[] = [
    {
      icon: "pricetags-outline",
      label: "Categories",
      description: "Create, rename and delete",
      onPress: () => navigation.navigate("Categories"),
    },
  ];

  return (
    <>
      <IconButton icon="ellipsis-horizontal" label="More" onPress={() => setIsOpen(true)} />
      <ActionSheet
        title="Your collection"
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        actions={actions}
      />
    </>
  );
}
