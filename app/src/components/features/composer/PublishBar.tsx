import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import type { PostComposer } from "../../../hooks/posts/usePostComposer"
import { useIsOnline } from "../../../hooks/useIsOnline"
import { AppText } from "../../common/AppText"
import { Button } from "../../common/Button"
import { InlineAlert } from "../../common/InlineAlert"
import { OfflineNotice } from "../../common/OfflineNotice"
import { ProgressBar } from "../../common/ProgressBar"
import { Row } from "../../common/Row"
import { Stack } from "../../common/Stack"

export function PublishBar({
    composer,
}: {
    composer: PostComposer
}): ReactElement {
    const { t } = useTranslation(["posts", "common"])
    const isOnline = useIsOnline()
    const { draft, progress, isUploading, failure, publish, cancel } = composer
    const isUnsent = draft.attempt !== null && progress === null
    return (
        <>
            <OfflineNotice message={t("composer.offline")} />
            {isUnsent && isOnline && (
                <InlineAlert
                    tone="danger"
                    title={failure ? t("composer.unsent") : undefined}
                    message={failure ?? t("composer.unsent")}
                />
            )}
            {progress !== null && isUploading && (
                <Row gap="md">
                    <Stack grow gap="xs">
                        <AppText
                            variant="small"
                            color="muted"
                        >{`${t("composer.uploading")} · ${Math.round(progress * 100)}%`}</AppText>
                        <ProgressBar
                            value={progress}
                            label={t("composer.uploading")}
                        />
                    </Stack>
                    <Button
                        variant="link"
                        label={t("common:cancel")}
                        onPress={cancel}
                    />
                </Row>
            )}
            <Button
                label={t(isUnsent ? "common:retry" : "composer.publish")}
                isDisabled={!isOnline}
                onPress={publish}
            />
        </>
    )
}
