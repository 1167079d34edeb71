import { accountApi } from "@avalado/contract/accounts/endpoints"
import type { ServerInfo } from "@avalado/contract/accounts/schemas"
import { type ApiQuery, useApiQuery } from "./useApiQuery"

const FRESH_MS = 10 * 60_000

export function useServerInfo(): ApiQuery<ServerInfo> {
    return useApiQuery(
        accountApi.serverInfo,
        {},
        { persist: true, staleTime: FRESH_MS },
    )
}
