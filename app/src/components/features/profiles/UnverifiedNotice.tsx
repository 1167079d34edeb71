import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { goTo } from "../../../navigation/navigate"
import { Button } from "../../common/Button"
import { InlineAlert } from "../../common/InlineAlert"
import type { ProfileSlotProps } from "./ProfileSlotProps"

export function UnverifiedNotice({
    profile,
    isOwn,
}: ProfileSlotProps): ReactElement | null {
    const { t } = useTranslation("profiles")
    if (profile.verifiedState === "verified") return null
    return (
        <InlineAlert
            tone="warning"
            message={t(isOwn ? "ownUnverifiedNotice" : "unverifiedNotice")}
            action={
                isOwn && (
                    <Button
                        variant="link"
                        label={t("openVerification")}
                        onPress={() => goTo("Verification")}
                    />
                )
            }
        />
    )
}
