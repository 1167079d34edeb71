import type { Session, User } from "@avalado/contract/accounts/schemas"
import { create } from "zustand"
import { createLogger } from "../services/monitoring/logger"
import { sessionVault } from "../services/storage/sessionVault"
import {
    eraseUserStorage,
    openUserStorage,
} from "../services/storage/userStorage"

interface SessionState {
    session: Session | null
    /** Why the last sign-in ended, for Welcome to show. */
    notice: string | null
    /** Between Age & Terms and the first look at the app. */
    isChoosingRole: boolean
}

const log = createLogger("session")
const signInSteps = new Set<() => void>()
const signOutSteps = new Set<() => unknown>()

export const useSessionStore = create<SessionState>(() => ({
    session: null,
    notice: null,
    isChoosingRole: false,
}))

export function getSession(): Session | null {
    return useSessionStore.getState().session
}

/** Runs once the account's storage is open, before its first screen. */
export function onSignIn(step: () => void): void {
    signInSteps.add(step)
}

/** Runs at every sign-out. A call made before the step's first `await` still carries the token. */
export function onSignOut(step: () => unknown): () => void {
    signOutSteps.add(step)
    return () => signOutSteps.delete(step)
}

export function saveSession(session: Session): void {
    useSessionStore.setState({ session, notice: null })
    sessionVault
        .write(JSON.stringify(session))
        .catch((error) => log.warn("Could not keep the sign-in", error))
}

export function setUser(user: User): void {
    const session = getSession()
    if (session?.user.id === user.id) saveSession({ ...session, user })
}

export async function startSession(session: Session): Promise<void> {
    await openUserStorage(session.user.id)
    signInSteps.forEach((step) => step())
    saveSession(session)
}

export async function restoreSession(): Promise<void> {
    try {
        const saved = await sessionVault.read()
        if (saved) await startSession(JSON.parse(saved))
    } catch (error) {
        log.warn("Could not read the saved sign-in", error)
    }
}

/** Forgets the account at once. The promise ends when every clean-up has. */
export async function endSession(notice: string | null = null): Promise<void> {
    if (!getSession()) return
    eraseUserStorage()
    const steps = [...signOutSteps, sessionVault.clear].map(async (step) =>
        step(),
    )
    useSessionStore.setState({ session: null, notice, isChoosingRole: false })
    await Promise.allSettled(steps)
}
