import { useSessionStore } from "../store/sessionStore"

/** How far the person has come, named after the screen that each stage starts on. */
export type Stage = "Welcome" | "AgeAndTerms" | "RoleChoice" | "Tabs"

export function getStage(
    { session, isChoosingRole } = useSessionStore.getState(),
): Stage {
    if (!session) return "Welcome"
    if (!session.user.termsAccepted) return "AgeAndTerms"
    return isChoosingRole ? "RoleChoice" : "Tabs"
}
