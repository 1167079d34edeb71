import type { Db } from "./database/types"

export interface ProfileFacts {
    displayName: string
    profession: string
    specialties: string[]
    photoUrl: string | null
}

/** What a feature announces so that the features above it can react in the same transaction. */
export interface HookEvents {
    /** `before` is null for a new profile. */
    profileSaved: {
        userId: string
        before: ProfileFacts | null
        after: ProfileFacts
    }
    /** Someone else opened the profile. The viewer is null on the public site. */
    profileViewed: { professionalId: string; viewerId: string | null }
    /** The account has just stopped being active. Do only what must show at once. */
    accountClosed: { userId: string; status: "suspended" | "deleted" }
    /** A sweep is erasing a deleted account. It may run again after a crash. */
    accountErased: { userId: string }
}

export type HookHandlers = {
    [Name in keyof HookEvents]?: (
        tx: Db,
        event: HookEvents[Name],
    ) => Promise<void>
}

export interface Hooks {
    add(handlers: HookHandlers): void
    run<Name extends keyof HookEvents>(
        name: Name,
        tx: Db,
        event: HookEvents[Name],
    ): Promise<void>
}

export function createHooks(): Hooks {
    const all: HookHandlers[] = []
    return {
        // Higher features go first, so rows are erased before those they refer to.
        add: (handlers) => all.unshift(handlers),
        async run(name, tx, event) {
            for (const handlers of all) await handlers[name]?.(tx, event)
        },
    }
}
