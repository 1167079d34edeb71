import type {
    Endpoint,
    RequestOf,
    ResponseOf,
} from "@avalado/contract/core/endpoint"
import type { Page } from "@avalado/contract/core/paging"
import {
    type InfiniteData,
    type QueryKey,
    useInfiniteQuery,
    type UseInfiniteQueryOptions,
    type UseInfiniteQueryResult,
} from "@tanstack/react-query"
import { useMemo } from "react"
import { callApi } from "../services/api/client"
import {
    keyOf,
    queryClient,
    type ReadOptions,
    toQueryOptions,
} from "../services/api/queryClient"
import { useRefetchOnFocus } from "./useRefetchOnFocus"

type ItemOf<Response> = Response extends { items: (infer Item)[] }
    ? Item
    : never

/** Only these redraw a list. An answer that merely grows stale does not. */
const WATCHED = [
    "data",
    "error",
    "hasNextPage",
    "isFetchingNextPage",
    "isFetchNextPageError",
    "isPending",
    "isPlaceholderData",
    "isRefetchError",
    "isRefetching",
] satisfies (keyof UseInfiniteQueryResult)[]

export type PagedQuery<Item, Response = unknown> = Pick<
    UseInfiniteQueryResult<InfiniteData<Response>>,
    (typeof WATCHED)[number] | "fetchNextPage" | "refetch"
> & {
    /** Of every loaded page. */
    items: Item[]
    /** For fields beside the items, such as a total. */
    firstPage: Response | undefined
}

type PagedOptions<Response> = UseInfiniteQueryOptions<
    Response,
    Error,
    InfiniteData<Response>,
    QueryKey,
    string | undefined
>

function toPagedOptions<E extends Endpoint>(
    endpoint: E,
    request: RequestOf<E>,
    options: ReadOptions,
): PagedOptions<ResponseOf<E>> {
    return {
        queryKey: [...keyOf(endpoint, request), "pages"],
        initialPageParam: undefined,
        queryFn: ({ pageParam: cursor, signal }) => {
            const { query: filters } = request as { query?: object }
            return callApi(
                endpoint,
                { ...request, query: { ...filters, cursor } },
                { signal },
            )
        },
        getNextPageParam: (page) => (page as Page<unknown>).nextCursor,
        ...toQueryOptions(endpoint, options),
    }
}

/** Loads the first page for a `usePagedQuery` that is about to ask. It never rejects. */
export function prefetchPaged<E extends Endpoint>(
    endpoint: E,
    request: RequestOf<E>,
    options: ReadOptions,
): Promise<void> {
    return queryClient.prefetchInfiniteQuery({
        ...toPagedOptions(endpoint, request, options),
        pages: 1,
    })
}

export function usePagedQuery<E extends Endpoint>(
    endpoint: E,
    request: RequestOf<E>,
    options: ReadOptions = {},
): PagedQuery<ItemOf<ResponseOf<E>>, ResponseOf<E>> {
    const paged = toPagedOptions(endpoint, request, options)
    useRefetchOnFocus(paged.queryKey)
    const query = useInfiniteQuery({ ...paged, notifyOnChangeProps: WATCHED })
    const pages = query.data?.pages
    const items = useMemo(
        () =>
            pages?.flatMap(
                (page) => (page as Page<ItemOf<ResponseOf<E>>>).items,
            ) ?? [],
        [pages],
    )
    return { ...query, items, firstPage: pages?.[0] }
}
