import { Image } from "expo-image"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"
import { RADIUS, SPACE } from "../../../config/theme/tokens"
import { usePicker } from "../../../hooks/media/usePicker"
import { createStyles } from "../../../hooks/useTheme"
import type { PageDraft } from "../../../hooks/verification/useIdentityCapture"
import type { PickSource } from "../../../services/media/pickFile"
import { AppText } from "../../common/AppText"
import { Button } from "../../common/Button"
import { FieldFrame } from "../../common/FieldFrame"
import { Icon, type IconName } from "../../common/Icon"
import { IconButton } from "../../common/IconButton"
import { Row } from "../../common/Row"
import { Stack } from "../../common/Stack"
import { PickerNotice } from "../media/PickerNotice"

interface PhotoSlotProps {
    draft: PageDraft
    label: string
    isDisabled: boolean
}

const PAGE_ICONS = {
    front: "card-account-details-outline",
    back: "card-text-outline",
    selfie: "account-box-outline",
} as const

export function PhotoSlot({
    draft,
    label,
    isDisabled,
}: PhotoSlotProps): ReactElement {
    const { t } = useTranslation(["verification", "common"])
    const styles = useStyles()
    const picker = usePicker()
    const { page, file, isOptional } = draft

    async function pickFrom(source: PickSource): Promise<void> {
        const picked = await picker.pick({ purpose: "id_document", source })
        if (picked) await draft.keep(picked)
    }

    const sourceButton = (
        source: PickSource,
        icon: IconName,
        text: string,
    ): ReactElement => (
        <Button
            variant="outlined"
            isCompact
            icon={icon}
            label={text}
            aria-label={`${text}: ${label}`}
            isDisabled={isDisabled}
            onPress={() => pickFrom(source)}
            style={styles.button}
        />
    )

    return (
        <FieldFrame label={label} isOptional={isOptional}>
            <Stack gap="sm">
                {file ? (
                    <View style={styles.preview}>
                        <Image
                            source={{ uri: file.uri }}
                            alt={label}
                            accessible
                            accessibilityLabel={label}
                            contentFit="contain"
                            cachePolicy="none"
                            style={StyleSheet.absoluteFill}
                        />
                        <IconButton
                            icon="close"
                            variant="disc"
                            label={t("common:remove", { name: label })}
                            isDisabled={isDisabled}
                            onPress={draft.forget}
                            style={styles.remove}
                        />
                    </View>
                ) : (
                    <Row gap="md" style={styles.outline}>
                        <Icon
                            name={PAGE_ICONS[page]}
                            size={48}
                            color="outline"
                        />
                        <AppText variant="small" color="muted">
                            {t(`capture.tip.${page}`)}
                        </AppText>
                    </Row>
                )}
                <PickerNotice problem={picker.problem} />
                <Row wrap>
                    {sourceButton(
                        "camera",
                        "camera-outline",
                        t(file ? "capture.retake" : "capture.camera"),
                    )}
                    {sourceButton(
                        "library",
                        "image-outline",
                        t("capture.library"),
                    )}
                </Row>
            </Stack>
        </FieldFrame>
    )
}

const useStyles = createStyles(({ colors }) => ({
    outline: {
        padding: SPACE.md,
        borderRadius: RADIUS.md,
        borderWidth: 1.5,
        borderStyle: "dashed",
        borderColor: colors.outline,
        backgroundColor: colors.field,
    },
    preview: {
        aspectRatio: 1.58,
        overflow: "hidden",
        borderRadius: RADIUS.md,
        backgroundColor: colors.stage,
    },
    remove: { position: "absolute", top: SPACE.sm, right: SPACE.sm },
    button: { flexGrow: 1 },
}))
