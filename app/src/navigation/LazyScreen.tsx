import { useRoute } from "@react-navigation/native"
import {
    type ComponentType,
    type ReactElement,
    useCallback,
    useEffect,
    useState,
} from "react"
import { ErrorBoundary } from "../components/common/ErrorBoundary"
import { ErrorState } from "../components/common/ErrorState"
import { Screen } from "../components/common/Screen"
import { Spinner } from "../components/common/Spinner"
import { unansweredError } from "../services/api/ApiError"
import { createLogger } from "../services/monitoring/logger"
import type { RouteName } from "./params"
import { ROUTES } from "./routes"

const log = createLogger("navigation")
const loaded = new Map<RouteName, ComponentType>()

export async function loadScreen(name: RouteName): Promise<void> {
    loaded.set(name, await ROUTES[name].load())
}

/** Draws the current route. Unlike React.lazy, it can try again after a failed download. */
export function LazyScreen(): ReactElement {
    const name = useRoute().name as RouteName
    const [status, setStatus] = useState<"loading" | "ready" | "failed">(
        "loading",
    )
    const Content = loaded.get(name)

    const load = useCallback(async (): Promise<void> => {
        try {
            await loadScreen(name)
            setStatus("ready")
        } catch (error) {
            log.warn(`Could not load ${name}`, error)
            setStatus("failed")
        }
    }, [name])

    useEffect(() => {
        if (!Content) void load()
    }, [Content, load])

    if (!Content) {
        return (
            <Screen title="Avalado">
                {status === "failed" ? (
                    <ErrorState
                        error={unansweredError("network")}
                        onRetry={load}
                    />
                ) : (
                    <Spinner />
                )}
            </Screen>
        )
    }
    return (
        <ErrorBoundary
            renderFallback={(retry) => (
                <Screen title="Avalado">
                    <ErrorState error={undefined} onRetry={retry} />
                </Screen>
            )}
        >
            <Content />
        </ErrorBoundary>
    )
}
