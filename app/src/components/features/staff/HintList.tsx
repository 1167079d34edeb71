import { type Hint, HINT_TONES } from "@avalado/contract/verification/cases"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { useHintText } from "../../../hooks/staff/useHints"
import { goTo } from "../../../navigation/navigate"
import { Button } from "../../common/Button"
import { InlineAlert } from "../../common/InlineAlert"

const TONES = { good: "success", warning: "warning", info: "neutral" } as const

// These hold whatever the reviewer types, so they are shown before the work starts.
const STANDING: Hint["code"][] = [
    "number_approved_elsewhere",
    "number_on_other_account",
    "other_profession",
    "earlier_rejections",
]

export function isStandingHint({ code }: Hint): boolean {
    return STANDING.includes(code)
}

export function HintList({ hints }: { hints: Hint[] }): ReactElement {
    const { t } = useTranslation("staff")
    const textOf = useHintText()
    return (
        <>
            {hints.map((hint) => (
                <InlineAlert
                    key={hint.code}
                    tone={TONES[HINT_TONES[hint.code]]}
                    message={textOf(hint)}
                    action={hint.accounts?.map(({ userId, displayName }) => (
                        <Button
                            key={userId}
                            variant="link"
                            label={t("case.openOther", { name: displayName })}
                            onPress={() =>
                                goTo("StaffCase", { professionalId: userId })
                            }
                        />
                    ))}
                />
            ))}
        </>
    )
}
