import type { CredentialKind } from "@avalado/contract/verification/badges"
import {
    REASONS_BY_KIND,
    type RejectReason,
} from "@avalado/contract/verification/rules"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { AppText } from "../../common/AppText"
import { Button } from "../../common/Button"
import { InlineAlert } from "../../common/InlineAlert"
import { ListRow } from "../../common/ListRow"

interface ReasonChoiceProps {
    kind: CredentialKind
    value: RejectReason | ""
    onChange: (reason: RejectReason | "") => void
}

/** The reasons, and once one is chosen, what the applicant will read. */
export function ReasonChoice({
    kind,
    value,
    onChange,
}: ReasonChoiceProps): ReactElement {
    const { t } = useTranslation(["staff", "verification"])
    if (value) {
        return (
            <InlineAlert
                icon="message-text-outline"
                title={t(`verification:reason.${value}`)}
                message={t("decision.theyRead", {
                    remedy: t(`verification:remedy.${value}`),
                })}
                action={
                    <Button
                        variant="link"
                        label={t("decision.changeReason")}
                        onPress={() => onChange("")}
                    />
                }
            />
        )
    }
    return (
        <View>
            <AppText variant="small" color="muted">
                {t("decision.chooseReason")}
            </AppText>
            <View role="radiogroup" aria-label={t("decision.reason")}>
                {REASONS_BY_KIND[kind].map((code) => (
                    <ListRow
                        key={code}
                        role="radio"
                        title={t(`verification:reason.${code}`)}
                        onPress={() => onChange(code)}
                    />
                ))}
            </View>
        </View>
    )
}
