import type { VerifiedState } from "@avalado/contract/verification/badges"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { Row } from "../../common/Row"
import { Tag } from "../../common/Tag"

/** To clients, every state but one is plainly "not verified". */
export function VerifiedMark({
    state,
}: {
    state: VerifiedState
}): ReactElement {
    const { t } = useTranslation("verification")
    return (
        <Row>
            {state === "verified" ? (
                <Tag
                    tone="accent"
                    icon="check-decagram"
                    label={t("mark.verified")}
                />
            ) : (
                <Tag icon="shield-off-outline" label={t("mark.unverified")} />
            )}
        </Row>
    )
}
