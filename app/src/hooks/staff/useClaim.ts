import { caseApi } from "@avalado/contract/verification/staffEndpoints"
import { useIsFocused } from "@react-navigation/native"
import { useQuery } from "@tanstack/react-query"
import { useEffect } from "react"
import { callApi } from "../../services/api/client"
import { invalidate } from "../../services/api/queryClient"

// Often enough to notice soon that the case has changed, or has become free.
const RENEWAL_MS = 30_000

/** Holds a case while it is in view, and lets it go on leaving. */
export function useClaim(professionalId: string, isWanted: boolean): void {
    const isFocused = useIsFocused()
    useQuery({
        queryKey: [caseApi.claim.path, professionalId],
        queryFn: () =>
            callApi(caseApi.claim, { params: { professionalId } }).finally(
                () => void invalidate(caseApi.read),
            ),
        enabled: isWanted && isFocused,
        refetchInterval: RENEWAL_MS,
        gcTime: 0,
    })
    useEffect(
        () => () =>
            void callApi(caseApi.release, { params: { professionalId } })
                // A claim that cannot be released ends by itself.
                .catch(() => undefined)
                .then(() => invalidate(caseApi.queue)),
        [professionalId],
    )
}
