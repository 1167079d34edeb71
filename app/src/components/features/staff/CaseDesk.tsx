import type { Case } from "@avalado/contract/verification/cases"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { useCaseDesk } from "../../../hooks/staff/useCaseDesk"
import { EmptyState } from "../../common/EmptyState"
import { RegistryButtons } from "../verification/RegistryButtons"
import { AccountCard } from "./AccountCard"
import { CaseLayout } from "./CaseLayout"
import { DecisionBar } from "./DecisionBar"
import { FindingsCard } from "./FindingsCard"
import { HintList } from "./HintList"
import { IdentityReview } from "./IdentityReview"
import { LicenseReview } from "./LicenseReview"

export function CaseDesk({ staffCase }: { staffCase: Case }): ReactElement {
    const { t } = useTranslation("staff")
    const desk = useCaseDesk(staffCase)
    const credential = desk.selected
    if (credential?.state === "pending" && !staffCase.isOwn) {
        const Review =
            credential.kind === "identity" ? IdentityReview : LicenseReview
        return (
            <Review
                key={`${credential.id} ${desk.version}`}
                desk={desk}
                credential={credential}
            />
        )
    }
    return (
        <CaseLayout
            key={credential?.id}
            desk={desk}
            evidence={
                <>
                    <AccountCard staffCase={staffCase} />
                    {credential ? (
                        <FindingsCard credential={credential} />
                    ) : (
                        <EmptyState
                            icon="folder-open-outline"
                            message={t("case.empty")}
                        />
                    )}
                    {credential?.licenseNumber && (
                        <RegistryButtons
                            licenseNumber={credential.licenseNumber}
                        />
                    )}
                    <HintList hints={credential?.hints ?? []} />
                </>
            }
            footer={
                credential?.state === "approved" && (
                    <DecisionBar desk={desk} credential={credential} />
                )
            }
        />
    )
}
