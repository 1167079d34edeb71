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
    type UseInfiniteQueryResult,
} from "@tanstack/react-query"
import { useMemo } from "react"
import { callApi } from "../services/api/client"
import {
    keyOf,
    type ReadOptions,
    toQueryOptions,
} from "../services/api/queryClient"
import { useRefetchOnFocus } from "./useRefetchOnFocus"

type ItemOf<Response> = Response extends { items: (infer Item)[] }
    ? Item
    : never

export type PagedQuery<Item, Response = unknown> = UseInfiniteQueryResult<
    InfiniteData<Response>
> & {
    /** Of every loaded page. */
    items: Item[]
    /** For fields beside the items, such as a total. */
    firstPage: Response | undefined
}

export function usePagedQuery<E extends Endpoint>(
    endpoint: E,
    request: RequestOf<E>,
    options: ReadOptions = {},
): PagedQuery<ItemOf<ResponseOf<E>>, ResponseOf<E>> {
    type Response = ResponseOf<E>
    type Paged = Page<ItemOf<Response>>

    const queryKey = [...keyOf(endpoint, request), "pages"]
    useRefetchOnFocus(queryKey)
    const query = useInfiniteQuery<
        Response,
        Error,
        InfiniteData<Response>,
        QueryKey,
        string | undefined
    >({
        queryKey,
        initialPageParam: undefined,
        queryFn: ({ pageParam: cursor, signal }) => {
            const { query: filters } = request as { query?: object }
            return callApi(
                endpoint,
                { ...request, query: { ...filters, cursor } },
                { signal },
            )
        },
        getNextPageParam: (page) => (page as Paged).nextCursor,
        ...toQueryOptions(endpoint, options),
    })
    const pages = query.data?.pages
    const items = useMemo(
        () => pages?.flatMap((page) => (page as Paged).items) ?? [],
        [pages],
    )
    return { ...query, items, firstPage: pages?.[0] }
}
