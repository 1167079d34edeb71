import {
    create,
    type StateCreator,
    type StoreApi,
    type UseBoundStore,
} from "zustand"
import { createJSONStorage, persist } from "zustand/middleware"
import { userStorage } from "../services/storage/userStorage"
import { onSignIn, onSignOut } from "./sessionStore"

interface UserStoreOptions<State> {
    name: string
    /** Raise it when the saved shape changes. Without `migrate`, older data is dropped. */
    version: number
    migrate?: (saved: unknown, savedVersion: number) => Partial<State>
    /** What to save, when not everything. */
    partialize?: (state: State) => Partial<State>
}

/** A store of the signed-in account: loaded before its first use, saved on each change, reset at sign-out. */
export function createUserStore<State extends object>(
    options: UserStoreOptions<State>,
    initialize: StateCreator<State>,
): UseBoundStore<StoreApi<State>> {
    let initial: State
    const store = create<State>()(
        persist<State, [], [], Partial<State>>(
            (...tools) => (initial = initialize(...tools)),
            {
                storage: createJSONStorage(() => userStorage),
                migrate: () => ({}),
                // Starts from nothing, in case a call of the last account wrote after its sign-out.
                merge: (saved) => ({
                    ...initial,
                    ...(saved as Partial<State>),
                }),
                ...options,
            },
        ),
    )
    onSignIn(() => void store.persist.rehydrate())
    onSignOut(() => store.setState(initial, true))
    return store
}
