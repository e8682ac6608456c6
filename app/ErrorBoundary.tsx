import { Component, type ReactNode } from "react";

import { RenderErrorScreen } from "./RenderErrorScreen";

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Without a boundary, an error in any render closes a release build. */
export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  override state = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <RenderErrorScreen onRestart={() => this.setState({ hasError: false })} />;
  }
}
