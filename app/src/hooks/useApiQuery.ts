import type {
    Endpoint,
    RequestOf,
    ResponseOf,
} from "@avalado/contract/core/endpoint"
import { useQuery, type UseQueryResult } from "@tanstack/react-query"
import { callApi } from "../services/api/client"
import {
    keyOf,
    type ReadOptions,
    toQueryOptions,
} from "../services/api/queryClient"
import { useRefetchOnFocus } from "./useRefetchOnFocus"

export type ApiQuery<Data> = UseQueryResult<Data>

export function useApiQuery<E extends Endpoint>(
    endpoint: E,
    request: RequestOf<E>,
    options: ReadOptions = {},
): ApiQuery<ResponseOf<E>> {
    const queryKey = keyOf(endpoint, request)
    useRefetchOnFocus(queryKey)
    return useQuery<ResponseOf<E>>({
        queryKey,
        queryFn: ({ signal }) => callApi(endpoint, request, { signal }),
        ...toQueryOptions(endpoint, options),
    })
}
