import { randomUUID } from "expo-crypto"
import { onSignIn, onSignOut } from "../../store/sessionStore"
import { createLogger } from "../monitoring/logger"
import { userStorage } from "../storage/userStorage"
import { fileVault } from "./fileVault"
import type { PickedFile } from "./PickedFile"

type Entries = Record<string, Omit<PickedFile, "uri"> & { key: string }>

const NAME = "keptFiles.1"
const log = createLogger("drafts")

function readEntries(): Entries {
    return JSON.parse(userStorage.getItem(NAME) ?? "{}")
}

async function replaceEntry(
    slot: string,
    entry?: Entries[string],
): Promise<void> {
    const entries = readEntries()
    const earlier = entries[slot]
    userStorage.setItem(NAME, JSON.stringify({ ...entries, [slot]: entry }))
    if (earlier) await fileVault.remove(earlier.key).catch(warnOfFailure)
}

function warnOfFailure(error: unknown): undefined {
    log.warn("Could not use the draft files", error)
}

/**
 * Keeps a file across restarts under a name such as `id.front`, in place of
 * the one before. Use the file that it returns: the picked one may have moved.
 */
export async function keepFile(
    slot: string,
    { uri, ...facts }: PickedFile,
): Promise<PickedFile> {
    // Players tell a video's type by its ending.
    const key = randomUUID() + (uri.match(/\.\w{3,4}$/)?.[0] ?? "")
    // With no room to keep it, the file can still be sent now.
    const keptUri = await fileVault.put(key, uri).catch(warnOfFailure)
    await replaceEntry(slot, keptUri ? { ...facts, key } : undefined)
    return { ...facts, uri: keptUri ?? uri }
}

export async function readKeptFile(slot: string): Promise<PickedFile | null> {
    const entry = readEntries()[slot]
    if (!entry) return null
    const { key, ...facts } = entry
    const uri = await fileVault.find(key).catch(warnOfFailure)
    return uri ? { ...facts, uri } : null
}

export function forgetFile(slot: string): Promise<void> {
    return replaceEntry(slot)
}

onSignOut(fileVault.clear)
// An account that never signed out, as when a tab is closed, leaves its files behind.
onSignIn(() => {
    if (!userStorage.getItem(NAME)) void fileVault.clear().catch(warnOfFailure)
})
