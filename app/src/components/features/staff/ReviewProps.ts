import type { ReviewedCredential } from "@avalado/contract/verification/cases"
import type { Desk } from "../../../hooks/staff/useCaseDesk"

export interface ReviewProps {
    desk: Desk
    credential: ReviewedCredential
}
