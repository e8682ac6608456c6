import type { ReactNode } from "react";

import { CREDIT_GROUPS } from "./credits";

import { Icon } from "@/components/Icon";
import { ListRow } from "@/components/ListRow";
import { Notice } from "@/components/Notice";
import { RowGroup } from "@/components/RowGroup";
import { Screen } from "@/components/Screen";
import { ScreenBody } from "@/components/ScreenBody";
import { Section } from "@/components/Section";
import { StackHeader } from "@/components/StackHeader";
import { Text } from "@/components/Text";
import { openWebPage } from "@/services/openWebPage";

export function AcknowledgementsScreen(): ReactNode {
  return (
    <Screen>
      <StackHeader title="Acknowledgements" />
      <ScreenBody>
        <Text variant="cardTitle">Thank you to everyone who shared their work</Text>
        {CREDIT_GROUPS.map(({ title, note, credits }) => (
          <Section key={title} title={title}>
            <RowGroup>
              {credits.map(({ name, description, url }) => (
                <ListRow
                  key={name}
                  role="link"
                  title={name}
                  titleAccessory={<Icon name="open-outline" size={14} colour="$textSecondary" />}
                  description={description}
                  onPress={() => openWebPage(url)}
                />
              ))}
            </RowGroup>
            {note ? <Notice message={note} /> : null}
          </Section>
        ))}
      </ScreenBody>
    </Screen>
  );
}
