import {
    professionLabel,
    specialtyLabel,
} from "@avalado/contract/profiles/professions"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { approvedIdentityOf } from "../../../hooks/staff/useCaseDesk"
import { useShortcuts } from "../../../hooks/staff/useShortcuts"
import { useLanguage } from "../../../hooks/useLanguage"
import { usePress } from "../../../hooks/usePress"
import { useRegistry } from "../../../hooks/verification/useRegistry"
import { AppText } from "../../common/AppText"
import { Card } from "../../common/Card"
import { Stack } from "../../common/Stack"
import { Facts } from "../verification/Facts"
import { RegistryButtons } from "../verification/RegistryButtons"
import type { ReviewProps } from "./ReviewProps"

/** What the applicant says, laid out to be compared with the registry. */
export function LicenseClaim({ desk, credential }: ReviewProps): ReactElement {
    const { t } = useTranslation(["staff", "verification"])
    const language = useLanguage()
    const identity = approvedIdentityOf(desk.staffCase)
    const { profession, institution, specialty } = credential
    const licenseNumber = credential.licenseNumber!
    const registry = useRegistry(licenseNumber)
    useShortcuts({
        c: usePress(registry.copy).press,
        o: usePress(registry.open).press,
    })
    return (
        <Stack gap="ms">
            <Card>
                <AppText variant="title" aria-level={2} selectable>
                    {licenseNumber}
                </AppText>
                <Facts
                    facts={[
                        [t("license.holder"), identity?.legalName],
                        [t("identity.curp"), identity?.curp],
                        [
                            t("verification:license.profession"),
                            professionLabel(profession!, language),
                        ],
                        [t("verification:license.institution"), institution],
                        [
                            t("license.claimedSpecialty"),
                            specialty && specialtyLabel(specialty, language),
                        ],
                    ]}
                />
            </Card>
            <RegistryButtons licenseNumber={licenseNumber} />
        </Stack>
    )
}
