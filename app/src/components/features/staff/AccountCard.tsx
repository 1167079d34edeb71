import type { Case } from "@avalado/contract/verification/cases"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { useFormat } from "../../../hooks/useFormat"
import { useIsCramped } from "../../../hooks/useTextRoom"
import { AppText } from "../../common/AppText"
import { Avatar } from "../../common/Avatar"
import { Row } from "../../common/Row"
import { Stack } from "../../common/Stack"

/** What the ID is compared with. */
export function AccountCard({ staffCase }: { staffCase: Case }): ReactElement {
    const { t } = useTranslation("staff")
    const format = useFormat()
    const Frame = useIsCramped() ? Stack : Row
    const { displayName, photoUrl, birthDate } = staffCase
    return (
        <Frame gap="ms">
            <Avatar
                name={displayName}
                path={photoUrl}
                size={photoUrl ? 88 : 48}
            />
            <Stack grow={Frame === Row} gap="none">
                <AppText variant="caption" color="muted">
                    {t("identity.account")}
                </AppText>
                <AppText variant="strong" selectable>
                    {displayName}
                </AppText>
                {birthDate && (
                    <AppText variant="small">
                        {t("identity.born", {
                            date: format.date(birthDate, "long"),
                        })}
                    </AppText>
                )}
            </Stack>
        </Frame>
    )
}
