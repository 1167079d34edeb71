import type { User } from "@avalado/contract/accounts/schemas"
import { useState } from "react"
import { useSessionStore } from "../store/sessionStore"

/** The signed-in account. A screen that slides away after sign-out keeps its first one. */
export function useUser(): User {
    const current = useSessionStore((state) => state.session?.user)
    const [first] = useState(current)
    const user = current ?? first
    if (!user) throw new Error("useUser needs a signed-in account")
    return user
}
