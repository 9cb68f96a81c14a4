import { Component, type ReactNode } from 'react'
import { CrashPage } from '@/presentation/recovery/pages/crash_page'

interface ErrorBoundaryProps {
  onError(error: unknown): void
  children: ReactNode
}

export class ErrorBoundary extends Component<ErrorBoundaryProps> {
  override state = { hasError: false }

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true }
  }

  override componentDidCatch(error: Error): void {
    this.props.onError(error)
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children
    return <CrashPage onRetry={() => this.setState({ hasError: false })} />
  }
}
