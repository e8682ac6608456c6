import { StackActions } from "@react-navigation/native";

export const SHOW_COLLECTION_ACTION = StackActions.popTo("Tabs", { screen: "Collection" });
