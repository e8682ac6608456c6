import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactNode } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Icon } from "@/components/Icon";
import type { TabParamList } from "@/constants/routes";
import { useThemeColour } from "@/hooks/useThemeColour";
import { CollectionScreen } from "@/views/collection/CollectionScreen";
import { CommunityScreen } from "@/views/community/CommunityScreen";
import { ExploreScreen } from "@/views/explore/ExploreScreen";
import { GuideScreen } from "@/views/guide/GuideScreen";
import { HomeScreen } from "@/views/home/HomeScreen";
import { IdentifyScreen } from "@/views/identify/IdentifyScreen";

const TAB_BAR_HEIGHT = 54;
const TAB_ICONS = {
  Home: "home",
  Identify: "aperture",
  Collection: "file-tray-full",
  Guide: "book",
  Community: "people",
  Explore: "compass",
} as const;

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactNode {
  const insets = useSafeAreaInsets();
  const inactiveColour = useThemeColour("$textSecondary");

  return (
    <Tab.Navigator
      screenOptions={({ route: { name } }) => ({
        headerShown: false,
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
        tabBarInactiveTintColor: inactiveColour,
        // "Community" needs the whole sixth of a 320-point screen, including the item's padding.
        tabBarLabelStyle: {
          fontSize: 10,
          lineHeight: 14,
          letterSpacing: -0.3,
          maxWidth: "150%",
          marginHorizontal: -5,
        },
        tabBarAllowFontScaling: false,
        tabBarIcon: ({ focused }) => (
          <Icon
            name={focused ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
            size={24}
            colour={focused ? "$link" : "$textSecondary"}
          />
        ),
      })}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Identify" component={IdentifyScreen} />
      <Tab.Screen name="Collection" component={CollectionScreen} />
      <Tab.Screen name="Guide" component={GuideScreen} />
      <Tab.Screen name="Community" component={CommunityScreen} />
      <Tab.Screen name="Explore" component={ExploreScreen} />
    </Tab.Navigator>
  );
}
