import type {
    Endpoint,
    RequestOf,
    ResponseOf,
} from "@avalado/contract/core/endpoint"
import { useMutation } from "@tanstack/react-query"
import { randomUUID } from "expo-crypto"
import { useRef } from "react"
import { callApi } from "../services/api/client"
import { invalidate } from "../services/api/queryClient"

export interface ApiMutation<E extends Endpoint> {
    /** Rejects with an ApiError, which buttons and forms show. */
    run: (request: RequestOf<E>) => Promise<ResponseOf<E>>
    isPending: boolean
    error: Error | null
    reset: () => void
}

export function useApiMutation<E extends Endpoint>(
    endpoint: E,
    { invalidates = [] }: { invalidates?: Endpoint[] } = {},
): ApiMutation<E> {
    // Until it succeeds, the same request carries the same key.
    const attempt = useRef<{ request: string; key: string }>(undefined)

    const { mutateAsync, isPending, error, reset } = useMutation({
        async mutationFn(request: RequestOf<E>): Promise<ResponseOf<E>> {
            const text = JSON.stringify(request)
            if (attempt.current?.request !== text)
                attempt.current = { request: text, key: randomUUID() }
            const response = await callApi(endpoint, request, {
                idempotencyKey: attempt.current.key,
            })
            attempt.current = undefined
            return response
        },
        onSuccess: () => invalidate(...invalidates),
        // A refusal often means that what is on screen is out of date.
        onError: () => void invalidate(...invalidates),
    })
    return { run: mutateAsync, isPending, error, reset }
}
