import {
    type MediaKind,
    MOST_MEGABYTES,
    MOST_VIDEO_SECONDS,
} from "@avalado/contract/media/rules"
import { Image } from "expo-image"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet } from "react-native"
import { usePicker } from "../../../hooks/media/usePicker"
import type { PickedFile } from "../../../services/media/PickedFile"
import type { PickSource } from "../../../services/media/pickFile"
import { AppText } from "../../common/AppText"
import { Button } from "../../common/Button"
import { Card } from "../../common/Card"
import { FieldFrame } from "../../common/FieldFrame"
import { Icon } from "../../common/Icon"
import { IconButton } from "../../common/IconButton"
import { Row } from "../../common/Row"
import { Stack } from "../../common/Stack"
import { PickerNotice } from "../media/PickerNotice"
import { VideoPlayer } from "../media/VideoPlayer"
import { MediaFrame } from "../posts/MediaFrame"
import { describeSize, TYPE_ICONS } from "../posts/postLabels"

interface FileFieldProps {
    kind: MediaKind
    file: PickedFile | null
    onChange: (file: PickedFile | null) => Promise<void>
    error?: string
    isDisabled: boolean
}

export function FileField({
    kind,
    file,
    onChange,
    error,
    isDisabled,
}: FileFieldProps): ReactElement {
    const { t } = useTranslation("posts")
    const { pick, problem } = usePicker()
    const label = t(`types.${kind}`)

    async function choose(source: PickSource): Promise<void> {
        const picked = await pick({ purpose: "post", kind, source })
        if (picked) await onChange(picked)
    }

    if (!file) {
        return (
            <FieldFrame
                label={label}
                error={error}
                hint={t(`composer.limits.${kind}`, {
                    megabytes: MOST_MEGABYTES[kind],
                    seconds: MOST_VIDEO_SECONDS,
                })}
            >
                <Row wrap>
                    <Button
                        variant="outlined"
                        isCompact
                        icon={TYPE_ICONS[kind]}
                        label={t(`composer.choose.${kind}`)}
                        onPress={() => choose("library")}
                    />
                    {kind !== "pdf" && (
                        <Button
                            variant="outlined"
                            isCompact
                            icon="camera-outline"
                            label={t("composer.camera")}
                            onPress={() => choose("camera")}
                        />
                    )}
                </Row>
                <PickerNotice problem={problem} />
            </FieldFrame>
        )
    }
    return (
        <Card>
            {kind !== "pdf" && (
                <MediaFrame aspectRatio={null} isStage={kind === "video"}>
                    {kind === "video" ? (
                        <VideoPlayer
                            uri={file.uri}
                            label={label}
                            isPlaying={false}
                            hasControls
                        />
                    ) : (
                        <Image
                            source={{ uri: file.uri }}
                            accessible
                            accessibilityLabel={label}
                            contentFit="contain"
                            cachePolicy="none"
                            style={StyleSheet.absoluteFill}
                        />
                    )}
                </MediaFrame>
            )}
            <Row gap="ms">
                <Icon name={TYPE_ICONS[kind]} size={28} />
                <Stack grow gap="none">
                    <AppText variant="label" numberOfLines={1}>
                        {file.name || label}
                    </AppText>
                    <AppText variant="small" color="muted">
                        {describeSize(file.bytes)}
                    </AppText>
                </Stack>
                <IconButton
                    icon="close"
                    label={t("composer.removeFile")}
                    color="muted"
                    isDisabled={isDisabled}
                    onPress={() => onChange(null)}
                />
            </Row>
        </Card>
    )
}
