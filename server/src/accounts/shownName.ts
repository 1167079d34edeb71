import { FORMER_USER } from "@avalado/contract/accounts/formerUser"
import type { Language } from "@avalado/contract/core/language"
import type { UserRow } from "./tables"

/** The name on what outlives an account, right from the moment it is deleted. */
export function shownName(
    { displayName, status }: Pick<UserRow, "displayName" | "status">,
    language: Language,
): string {
    return (status !== "deleted" && displayName) || FORMER_USER[language]
}
