import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { Linking } from "react-native"
import type { PickProblem } from "../../../hooks/media/usePicker"
import { Button } from "../../common/Button"
import { InlineAlert } from "../../common/InlineAlert"

/** Why the last pick failed. A denied permission, which only phones have, links to the settings. */
export function PickerNotice({
    problem,
}: {
    problem: PickProblem | null
}): ReactElement | null {
    const { t } = useTranslation("media")
    if (!problem) return null
    if ("message" in problem)
        return <InlineAlert tone="danger" message={problem.message} />
    return (
        <InlineAlert
            tone="warning"
            message={t(`denied.${problem.denied}`)}
            action={
                <Button
                    variant="link"
                    label={t("openSettings")}
                    onPress={() => Linking.openSettings()}
                />
            }
        />
    )
}
