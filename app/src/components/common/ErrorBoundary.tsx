import { Component, type ReactNode } from "react"
import { createLogger } from "../../services/monitoring/logger"

const log = createLogger("render")

interface ErrorBoundaryProps {
    renderFallback: (retry: () => void) => ReactNode
    children: ReactNode
}

export class ErrorBoundary extends Component<
    ErrorBoundaryProps,
    { hasFailed: boolean }
> {
    override state = { hasFailed: false }

    static getDerivedStateFromError(): { hasFailed: boolean } {
        return { hasFailed: true }
    }

    override componentDidCatch(error: unknown): void {
        log.error("A screen could not be drawn", error)
    }

    override render(): ReactNode {
        if (!this.state.hasFailed) return this.props.children
        return this.props.renderFallback(() =>
            this.setState({ hasFailed: false }),
        )
    }
}
