import type { IdType } from "@avalado/contract/verification/rules"
import { createUserStore } from "./createUserStore"

interface IdentityDraft {
    hasReadNotice: boolean
    idType: IdType | null
}

/** The photos themselves are kept as files. */
export const useIdentityDraftStore = createUserStore<IdentityDraft>(
    { name: "identityDraft", version: 1 },
    () => ({ hasReadNotice: false, idType: null }),
)
