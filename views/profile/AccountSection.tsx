import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import type { User } from "@/api/generated";
import { MenuRow } from "@/components/MenuRow";
import { RowGroup } from "@/components/RowGroup";
import { Section } from "@/components/Section";

export function AccountSection({ user }: { user: User }): ReactNode {
  const navigation = useNavigation();

  return (
    <Section title="Account">
      <RowGroup>
        <MenuRow
          icon="person-outline"
          label="Change display name"
          onPress={() => navigation.navigate("EditDisplayName")}
        />
        <MenuRow
          icon="key-outline"
          label={user.hasPassword ? "Change password" : "Set a password"}
          onPress={() => navigation.navigate("EditPassword")}
        />
        <MenuRow
          isDestructive
          icon="trash-outline"
          label="Delete account"
          onPress={() => navigation.navigate("DeleteAccount")}
        />
      </RowGroup>
    </Section>
  );
}
