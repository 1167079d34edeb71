import type { Endpoint, RequestOf } from "@avalado/contract/core/endpoint"
import {
    keepPreviousData,
    QueryCache,
    QueryClient,
    type QueryKey,
} from "@tanstack/react-query"
import { ApiError, isOutOfReach } from "./ApiError"

export const OFFLINE_DAYS_MS = 7 * 24 * 3_600_000

export interface ReadOptions {
    enabled?: boolean
    /** Keeps the answer on the device, to be read offline. Ignored for staff routes. */
    persist?: boolean
    /** Shows the last answer while a changed request loads. */
    keepPrevious?: boolean
    staleTime?: number
    refetchInterval?: number
    gcTime?: number
}

export const queryClient = new QueryClient({
    queryCache: new QueryCache({
        onError(error, query) {
            // What the server now hides must not stay on screen, or on the device.
            if (isOutOfReach(error)) query.setState({ data: undefined })
        },
    }),
    defaultOptions: {
        queries: {
            // Offline, a read fails at once and offers Retry, where the default would spin.
            networkMode: "always",
            refetchOnReconnect: true,
            retry: (failures, error) =>
                failures < 1 &&
                error instanceof ApiError &&
                error.status >= 500,
        },
        mutations: { networkMode: "always" },
    },
})

export function keyOf<E extends Endpoint>(
    endpoint: E,
    request: RequestOf<E>,
): QueryKey {
    return [endpoint.path, request]
}

type QueryOptions = Omit<ReadOptions, "persist" | "keepPrevious"> & {
    meta: { isPersisted: boolean }
    placeholderData?: typeof keepPreviousData
}

export function toQueryOptions(
    endpoint: Endpoint,
    { persist = false, keepPrevious, ...rest }: ReadOptions,
): QueryOptions {
    const isPersisted = persist && endpoint.access !== "staff"
    return {
        meta: { isPersisted },
        ...(isPersisted && { gcTime: OFFLINE_DAYS_MS }),
        ...(keepPrevious && { placeholderData: keepPreviousData }),
        ...rest,
    }
}

/** Marks every read of these routes as old, and reloads those on screen. */
export async function invalidate(...endpoints: Endpoint[]): Promise<void> {
    await Promise.all(
        endpoints.map(({ path }) =>
            queryClient.invalidateQueries({ queryKey: [path] }),
        ),
    )
}
