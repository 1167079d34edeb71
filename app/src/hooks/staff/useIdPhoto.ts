import { useQuery } from "@tanstack/react-query"
import { encode } from "base64-arraybuffer"
import { requestSignedIn } from "../../services/api/client"
import type { ApiQuery } from "../useApiQuery"

function readAnswer(bytes: ArrayBuffer, _: unknown, status?: number): unknown {
    return status === 200
        ? `data:image/jpeg;base64,${encode(bytes)}`
        : JSON.parse(new TextDecoder().decode(bytes))
}

/** An ID photo as a data URI: fetched once with the staff token, and held only while on screen. */
export function useIdPhoto(url: string): ApiQuery<string> {
    return useQuery({
        queryKey: [url],
        queryFn: ({ signal }) =>
            requestSignedIn<string>({
                url,
                signal,
                responseType: "arraybuffer",
                transformResponse: readAnswer,
            }),
        staleTime: Infinity,
        gcTime: 0,
    })
}
