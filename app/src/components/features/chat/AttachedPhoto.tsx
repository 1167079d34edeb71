import { Image } from "expo-image"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet } from "react-native"
import { RADIUS, SIZE } from "../../../config/theme/tokens"
import { AppText } from "../../common/AppText"
import { IconButton } from "../../common/IconButton"
import { ProgressBar } from "../../common/ProgressBar"
import { Row } from "../../common/Row"
import { Stack } from "../../common/Stack"

interface AttachedPhotoProps {
    uri: string
    progress: number | null
    onRemove: () => void
}

export function AttachedPhoto({
    uri,
    progress,
    onRemove,
}: AttachedPhotoProps): ReactElement {
    const { t } = useTranslation("chat")
    return (
        <Row gap="ms">
            <Image
                source={{ uri }}
                accessible
                accessibilityLabel={t("thread.image")}
                style={styles.preview}
            />
            <Stack grow gap="xs">
                <AppText variant="small" color="muted">
                    {t(
                        progress === null
                            ? "composer.attached"
                            : "composer.uploading",
                    )}
                </AppText>
                {progress !== null && (
                    <ProgressBar
                        value={progress}
                        label={t("composer.uploading")}
                    />
                )}
            </Stack>
            <IconButton
                icon="close"
                color="muted"
                label={t("composer.detach")}
                onPress={onRemove}
            />
        </Row>
    )
}

const styles = StyleSheet.create({
    preview: { width: SIZE.row, height: SIZE.row, borderRadius: RADIUS.sm },
})
