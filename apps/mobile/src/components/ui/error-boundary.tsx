import { Component, type PropsWithChildren, type ReactNode } from "react"
import { View } from "react-native"
import { EmptyState } from "./empty-state"

type ErrorBoundaryState = { hasFailed: boolean }

/** Replaces a tree that threw while rendering with a way to mount it again. */
export class ErrorBoundary extends Component<PropsWithChildren, ErrorBoundaryState> {
  state: ErrorBoundaryState = { hasFailed: false }

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasFailed: true }
  }

  render(): ReactNode {
    if (!this.state.hasFailed) return this.props.children
    return (
      <View className="flex-1 justify-center bg-background px-page">
        <EmptyState
          icon="alert-circle-outline"
          tint="danger"
          title="Something went wrong"
          message="Changes that are waiting to sync are still on this phone."
          action={{ label: "Start again", onPress: () => this.setState({ hasFailed: false }) }}
        />
      </View>
    )
  }
}
