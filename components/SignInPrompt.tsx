import { useNavigation } from "@react-navigation/native";
import type { ComponentProps, ReactNode } from "react";

import { Button } from "./Button";
import { EmptyState } from "./EmptyState";
import { ScreenBody } from "./ScreenBody";

type SignInPromptProps = Pick<
  ComponentProps<typeof EmptyState>,
  "title" | "message" | "specimen" | "icon"
>;

/** The body of a screen that a guest cannot use. */
export function SignInPrompt(props: SignInPromptProps): ReactNode {
  const navigation = useNavigation();

  return (
    <ScreenBody>
      <EmptyState {...props}>
        <Button label="Sign in" onPress={() => navigation.navigate("SignIn")} />
        <Button
          label="Create an account"
          variant="neutral"
          onPress={() => navigation.navigate("SignUp")}
        />
      </EmptyState>
    </ScreenBody>
  );
}
