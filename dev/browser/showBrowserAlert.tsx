import type { CSSProperties } from "react";
import { createRoot } from "react-dom/client";
import type { AlertButton } from "react-native";

import { FONT_FAMILIES } from "@/constants/fonts";

const DIALOG_STYLE: CSSProperties = {
  display: "grid",
  gap: 8,
  width: 240,
  padding: 18,
  border: 0,
  borderRadius: 16,
  boxShadow: "0 0 0 100vmax rgba(0, 0, 0, 0.4)",
  colorScheme: "light dark",
  font: `15px ${FONT_FAMILIES.medium}`,
  textAlign: "center",
};
const BUTTON_STYLE: CSSProperties = { height: 44, border: 0, borderRadius: 12, font: "inherit" };
const DESTRUCTIVE_BUTTON_STYLE: CSSProperties = {
  ...BUTTON_STYLE,
  background: "firebrick",
  color: "white",
};

/** Stands in for `Alert.alert`, which does nothing in a browser. */
export function showBrowserAlert(
  title: string,
  message?: string,
  buttons: AlertButton[] = [{ text: "OK" }],
): void {
  const container = document.body.appendChild(document.createElement("div"));
  const root = createRoot(container);

  function closeAlert(button?: AlertButton): void {
    root.unmount();
    container.remove();
    (button?.onPress as (() => void) | undefined)?.();
  }

  root.render(
    <dialog
      ref={(dialog) => dialog?.showModal()}
      role="alertdialog"
      aria-label={title}
      onCancel={() => closeAlert(buttons.find(({ style }) => style === "cancel"))}
      style={DIALOG_STYLE}
    >
      <div style={{ font: `17px ${FONT_FAMILIES.bold}` }}>{title}</div>
      <div style={{ marginBottom: 8 }}>{message}</div>
      {buttons.map((button) => (
        <button
          key={button.text}
          onClick={() => closeAlert(button)}
          style={button.style === "destructive" ? DESTRUCTIVE_BUTTON_STYLE : BUTTON_STYLE}
        >
          {button.text}
        </button>
      ))}
    </dialog>,
  );
}
