import { Component, type ReactNode } from "react";
import { Stack } from "../layout/Stack.tsx";
import { ErrorCard } from "./ErrorCard.tsx";

type State = { caught: { error: unknown } | null };

export class ErrorBoundary extends Component<{ children: ReactNode }, State> {
  override state: State = { caught: null };

  static getDerivedStateFromError(error: unknown): State {
    return { caught: { error } };
  }

  override render(): ReactNode {
    const { caught } = this.state;
    if (caught === null) return this.props.children;
    return (
      <Stack grow justify="center" padding={16}>
        <ErrorCard error={caught.error} onRetry={() => this.setState({ caught: null })} />
      </Stack>
    );
  }
}
