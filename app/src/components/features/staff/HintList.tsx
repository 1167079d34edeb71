import { type Hint, HINT_TONES } from "@avalado/contract/verification/cases"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { useHintText } from "../../../hooks/staff/useHints"
import { goTo } from "../../../navigation/navigate"
import { Button } from "../../common/Button"
import { InlineAlert } from "../../common/InlineAlert"

const TONES = { good: "success", warning: "warning", info: "neutral" } as const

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
