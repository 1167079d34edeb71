import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { goTo } from "../../../navigation/navigate"
import { AppText } from "../../common/AppText"
import { Button } from "../../common/Button"
import { Stack } from "../../common/Stack"

/** Where an author has no post to show. */
export function WritePrompt({ message }: { message: string }): ReactElement {
    const { t } = useTranslation("posts")
    return (
        <Stack gap="none" align="flex-start">
            <AppText color="muted">{message}</AppText>
            <Button
                variant="link"
                label={t("composer.feed")}
                onPress={() => goTo("Composer", { surface: "feed" })}
            />
        </Stack>
    )
}
