import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import type { User } from "@/api/generated";
import { MenuRow } from "@/components/MenuRow";
import { RowGroup } from "@/components/RowGroup";
import { Section } from "@/components/Section";

export function ActivitySection({ user }: { user: User }): ReactNode {
  const navigation = useNavigation();

  return (
    <Section title="Activity">
      <RowGroup>
        {user.role === "editor" && (
          <MenuRow
            icon="create-outline"
            label="Editor"
            onPress={() => navigation.navigate("EditorHome")}
          />
        )}
        <MenuRow
          icon="time-outline"
          label="Identification history"
          onPress={() => navigation.navigate("IdentificationHistory")}
        />
        <MenuRow
          icon="ban-outline"
          label="Blocked users"
          onPress={() => navigation.navigate("BlockedUsers")}
        />
      </RowGroup>
    </Section>
  );
}
