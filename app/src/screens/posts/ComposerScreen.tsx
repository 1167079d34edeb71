import {
    POST_LIMITS,
    POST_TYPES,
    SURFACES,
} from "@avalado/contract/posts/rules"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { ChoiceTiles } from "../../components/common/ChoiceTiles"
import { EmptyState } from "../../components/common/EmptyState"
import { FieldFrame } from "../../components/common/FieldFrame"
import { IconButton } from "../../components/common/IconButton"
import { Screen } from "../../components/common/Screen"
import { SegmentedControl } from "../../components/common/SegmentedControl"
import { Stack } from "../../components/common/Stack"
import { TextField } from "../../components/common/TextField"
import { FileField } from "../../components/features/composer/FileField"
import { PublishBar } from "../../components/features/composer/PublishBar"
import { TYPE_ICONS } from "../../components/features/posts/postLabels"
import { usePostComposer } from "../../hooks/posts/usePostComposer"
import { useScrollTo } from "../../hooks/useScrollTo"
import { useUser } from "../../hooks/useUser"
import { useParams, useSetParams } from "../../navigation/navigate"

export function ComposerScreen(): ReactElement {
    const { t } = useTranslation("posts")
    const { isProfessional } = useUser()
    const { surface } = useParams<"Composer">()
    const setParams = useSetParams<"Composer">()
    const composer = usePostComposer(surface)
    const { draft, file, errors, write } = composer
    const title = t(`composer.${surface}`)
    const wrongField = useScrollTo(composer.refusals)
    const isBusy = composer.progress !== null
    const hasContent = !!(file || draft.text || draft.caption || draft.attempt)

    if (!isProfessional) {
        return (
            <Screen title={title}>
                <EmptyState
                    icon="briefcase-outline"
                    message={t("composer.professionalsOnly")}
                />
            </Screen>
        )
    }
    return (
        <Screen
            title={title}
            actions={
                hasContent && (
                    <IconButton
                        icon="trash-can-outline"
                        label={t("composer.discard")}
                        color="muted"
                        isDisabled={isBusy}
                        onPress={composer.discard}
                    />
                )
            }
            scrollRef={wrongField.scroller}
            footer={<PublishBar composer={composer} />}
        >
            <FieldFrame hint={t(`composer.lifetime.${surface}`)}>
                <SegmentedControl
                    label={t("composer.surface")}
                    options={SURFACES.map((value) => ({
                        value,
                        label: t(`composer.surfaces.${value}`),
                    }))}
                    value={surface}
                    onChange={(value) =>
                        !isBusy && setParams({ surface: value })
                    }
                />
            </FieldFrame>
            <ChoiceTiles
                label={t("composer.type")}
                options={POST_TYPES.map((value) => ({
                    value,
                    label: t(`types.${value}`),
                    icon: TYPE_ICONS[value],
                }))}
                value={draft.type}
                onChange={composer.setType}
                isDisabled={isBusy}
            />
            <Stack
                key={composer.refusals}
                gap="side"
                onLayout={wrongField.onLayout}
            >
                {draft.type === "text_card" ? (
                    <TextField
                        label={t("composer.text")}
                        value={draft.text}
                        onChange={(text) => write({ text })}
                        error={errors.text}
                        limit={POST_LIMITS.textLength}
                        isDisabled={isBusy}
                        multiline
                    />
                ) : (
                    <FileField
                        key={draft.type}
                        kind={draft.type}
                        file={file}
                        onChange={composer.setFile}
                        error={errors.mediaUrl}
                        isDisabled={isBusy}
                    />
                )}
                <TextField
                    label={t("composer.caption")}
                    value={draft.caption}
                    onChange={(caption) => write({ caption })}
                    error={errors.caption}
                    limit={POST_LIMITS.captionLength}
                    isDisabled={isBusy}
                    isOptional
                    multiline
                />
            </Stack>
        </Screen>
    )
}
