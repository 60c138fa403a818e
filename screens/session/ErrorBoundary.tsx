// Offers a restart when rendering throws.

import { Component, type ReactNode } from 'react'
import FailureScreen from './FailureScreen'

type ErrorBoundaryState = { failure: { error: unknown } | null }

export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { failure: null }

  static getDerivedStateFromError(error: unknown): ErrorBoundaryState {
    return { failure: { error } }
  }

  override render() {
    const { failure } = this.state
    return failure ? <FailureScreen error={failure.error} /> : this.props.children
  }
}
