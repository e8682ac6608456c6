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
      icon: "water-outline",
      label: "Care overview",
      description: "What to keep dry, shaded or out of reach",
      onPress: () => navigation.navigate("CareOverview"),
    },
    {
      icon: "pricetags-outline",
      label: "Categories",
      description: "Create, rename and delete",
      onPress: () => navigation.navigate("Categories"),
    },
    {
      icon: "qr-code-outline",
      label: "Print labels",
      description: "With a QR code for each stone",
      onPress: () => navigation.navigate("PrintLabels"),
    },
    {
      icon: "download-outline",
      label: "Import a spreadsheet",
      description: "From Excel, Numbers or Google Sheets",
      onPress: () => navigation.navigate("ImportItems"),
    },
    {
      icon: "share-outline",
      label: "Export everything",
      description: "Your records and photos in one file",
      onPress: () => navigation.navigate("ExportItems"),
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
