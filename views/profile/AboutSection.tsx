import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { MenuRow } from "@/components/MenuRow";
import { RowGroup } from "@/components/RowGroup";
import { Section } from "@/components/Section";
import { useContactSupport } from "@/hooks/useContactSupport";

export function AboutSection(): ReactNode {
  const navigation = useNavigation();
  const contactSupport = useContactSupport();

  return (
    <Section title="About Druzy">
      <RowGroup>
        <MenuRow
          icon="mail-outline"
          label="Contact support"
          onPress={() => contactSupport("Help with Druzy")}
        />
        <MenuRow
          icon="people-outline"
          label="Community guidelines"
          onPress={() => navigation.navigate("CommunityGuidelines")}
        />
        <MenuRow
          icon="document-text-outline"
          label="Terms"
          onPress={() => navigation.navigate("Terms")}
        />
        <MenuRow
          icon="lock-closed-outline"
          label="Privacy"
          onPress={() => navigation.navigate("Privacy")}
        />
        <MenuRow
          icon="heart-outline"
          label="Acknowledgements"
          onPress={() => navigation.navigate("Acknowledgements")}
        />
      </RowGroup>
    </Section>
  );
}
