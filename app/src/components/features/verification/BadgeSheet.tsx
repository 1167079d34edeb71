import {
    professionLabel,
    specialtyLabel,
} from "@avalado/contract/profiles/professions"
import type { Badge } from "@avalado/contract/verification/badges"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { useFormat } from "../../../hooks/useFormat"
import { useLanguage } from "../../../hooks/useLanguage"
import { InlineAlert } from "../../common/InlineAlert"
import { Sheet } from "../../common/Sheet"
import { Facts } from "./Facts"
import { RegistryButtons } from "./RegistryButtons"

export function BadgeSheet({
    badge,
    onClose,
}: {
    badge: Badge
    onClose: () => void
}): ReactElement {
    const { t } = useTranslation("verification")
    const language = useLanguage()
    const format = useFormat()
    const { kind, licenseNumber, profession, institution, specialty } = badge
    return (
        <Sheet title={t(`badge.${kind}`)} isOpen onClose={onClose}>
            <InlineAlert
                tone="success"
                icon="check-decagram"
                message={t(`badge.${kind}Checked`)}
            />
            <Facts
                facts={[
                    [
                        t("license.profession"),
                        profession && professionLabel(profession, language),
                    ],
                    [
                        t("license.specialty"),
                        specialty && specialtyLabel(specialty, language),
                    ],
                    [t("license.number"), licenseNumber],
                    [t("license.institution"), institution],
                    [
                        t("badge.checkedOn"),
                        format.date(badge.reviewedAt, "long"),
                    ],
                ]}
            />
            {licenseNumber && <RegistryButtons licenseNumber={licenseNumber} />}
        </Sheet>
    )
}
