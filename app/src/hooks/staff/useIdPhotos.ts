import { useQueries } from "@tanstack/react-query"
import { encode } from "base64-arraybuffer"
import { requestSignedIn } from "../../services/api/client"
import type { ApiQuery } from "../useApiQuery"

function readAnswer(bytes: ArrayBuffer, _: unknown, status?: number): unknown {
    return status === 200
        ? `data:image/jpeg;base64,${encode(bytes)}`
        : JSON.parse(new TextDecoder().decode(bytes))
}

/** Data URIs, each fetched once with the staff token and held only while the credential is on screen. */
export function useIdPhotos(urls: string[]): ApiQuery<string>[] {
    return useQueries({
        queries: urls.map((url) => ({
            queryKey: [url],
            queryFn: ({ signal }: { signal: AbortSignal }) =>
                requestSignedIn<string>({
                    url,
                    signal,
                    responseType: "arraybuffer",
                    transformResponse: readAnswer,
                }),
            staleTime: Infinity,
            gcTime: 0,
        })),
    })
}
