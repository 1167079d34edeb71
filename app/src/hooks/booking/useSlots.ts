import type { SlotList } from "@avalado/contract/booking/availability"
import { availabilityApi } from "@avalado/contract/booking/endpoints"
import { useState } from "react"
import { type ApiQuery, useApiQuery } from "../useApiQuery"

export interface Slots {
    /** While other days load it holds the last ones, as `isPlaceholderData`. */
    query: ApiQuery<SlotList>
    /** Moves the two weeks in view. */
    showFrom: (date: string) => void
}

export function useSlots(
    professionalId: string,
    serviceId: string | undefined,
): Slots {
    const [from, showFrom] = useState<string>()
    const query = useApiQuery(
        availabilityApi.slots,
        {
            params: { id: professionalId },
            query: { serviceId: serviceId ?? "", from },
        },
        { enabled: !!serviceId, keepPrevious: true },
    )
    return { query, showFrom }
}
