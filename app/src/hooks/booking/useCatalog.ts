import { serviceApi } from "@avalado/contract/booking/endpoints"
import type { Catalog } from "@avalado/contract/booking/services"
import { type ApiQuery, useApiQuery } from "../useApiQuery"

/** A professional's services, kept on the device like the rest of a profile. */
export function useCatalog(id: string): ApiQuery<Catalog> {
    return useApiQuery(serviceApi.list, { params: { id } }, { persist: true })
}
