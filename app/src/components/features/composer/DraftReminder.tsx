import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { goTo } from "../../../navigation/navigate"
import { usePostDraftStore } from "../../../store/postDraftStore"
import { Button } from "../../common/Button"
import { InlineAlert } from "../../common/InlineAlert"

/** Leads back to a post whose publishing failed or was cut short. */
export function DraftReminder(): ReactElement | null {
    const { t } = useTranslation("posts")
    const surface = usePostDraftStore(({ attempt }) => attempt?.surface)
    if (!surface) return null
    return (
        <InlineAlert
            tone="warning"
            message={t("composer.unsent")}
            action={
                <Button
                    variant="link"
                    label={t("composer.resume")}
                    onPress={() => goTo("Composer", { surface })}
                />
            }
        />
    )
}
