import { dehydrate, type DehydratedState, hydrate } from "@tanstack/react-query"
import { onSignIn, onSignOut } from "../../store/sessionStore"
import { userStorage } from "../storage/userStorage"
import { OFFLINE_DAYS_MS, queryClient } from "./queryClient"

type SavedQuery = DehydratedState["queries"][number]

const KEY = "queries.1"
const SAVE_DELAY_MS = 300
// Android cannot read back an entry of more than 2 MB.
export const MOST_CHARACTERS = 600_000

let pendingSave: ReturnType<typeof setTimeout> | undefined

/** The newest answers that fit. One whose refresh failed is still worth reading. */
function save(): void {
    clearTimeout(pendingSave)
    pendingSave = undefined
    const { queries } = dehydrate(queryClient, {
        shouldDehydrateQuery: ({ meta, state }) =>
            meta?.isPersisted === true && state.data !== undefined,
    })
    const kept: string[] = []
    let room = MOST_CHARACTERS
    for (const query of queries.sort(
        (a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt,
    )) {
        const state = {
            ...query.state,
            status: "success",
            error: null,
            fetchFailureReason: null,
            fetchMeta: null,
        }
        const text = JSON.stringify({ ...query, state })
        if (text.length > room) continue
        room -= text.length
        kept.push(text)
    }
    userStorage.setItem(KEY, `[${kept.join(",")}]`)
}

function restore(): void {
    const saved: SavedQuery[] = JSON.parse(userStorage.getItem(KEY) ?? "[]")
    const queries = saved.filter(
        ({ state }) => Date.now() - state.dataUpdatedAt < OFFLINE_DAYS_MS,
    )
    hydrate(
        queryClient,
        { queries, mutations: [] },
        { defaultOptions: { queries: { gcTime: OFFLINE_DAYS_MS } } },
    )
}

/** Forgets every answer, in memory and on the device, and reloads those on screen. */
export async function purgeCache(): Promise<void> {
    const reloading = queryClient.resetQueries()
    save()
    await reloading
}

export function startOfflineCache(): void {
    onSignIn(restore)
    onSignOut(() => queryClient.clear())
    queryClient.getQueryCache().subscribe(({ type, query }) => {
        if (
            query.meta?.isPersisted &&
            (type === "updated" || type === "removed")
        ) {
            pendingSave ??= setTimeout(save, SAVE_DELAY_MS)
        }
    })
}
