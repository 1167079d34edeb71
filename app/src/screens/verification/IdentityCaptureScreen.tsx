import { ID_TYPES, type IdType } from "@avalado/contract/verification/rules"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { AppText } from "../../components/common/AppText"
import { Button } from "../../components/common/Button"
import { ChoiceTiles } from "../../components/common/ChoiceTiles"
import type { IconName } from "../../components/common/Icon"
import { InlineAlert } from "../../components/common/InlineAlert"
import { ProgressBar } from "../../components/common/ProgressBar"
import { Screen } from "../../components/common/Screen"
import { PhotoSlot } from "../../components/features/verification/PhotoSlot"
import { PrivacyNotice } from "../../components/features/verification/PrivacyNotice"
import { RejectionAlert } from "../../components/features/verification/RejectionAlert"
import {
    type PageDraft,
    useIdentityCapture,
} from "../../hooks/verification/useIdentityCapture"
import { describeError } from "../../services/api/ApiError"
import { useIdentityDraftStore } from "../../store/identityDraftStore"

const TYPE_ICONS: Record<IdType, IconName> = {
    ine: "card-account-details-outline",
    passport: "passport",
    residence_card: "home-account",
    biometric_curp: "fingerprint",
}

export function IdentityCaptureScreen(): ReactElement {
    const { t } = useTranslation(["verification", "common"])
    const hasReadNotice = useIdentityDraftStore((draft) => draft.hasReadNotice)
    const { idType, pages, rejected, progress, failure, submit } =
        useIdentityCapture()

    if (!hasReadNotice) {
        return (
            <Screen
                title={t("capture.title")}
                footer={
                    <Button
                        label={t("capture.agree")}
                        onPress={() =>
                            useIdentityDraftStore.setState({
                                hasReadNotice: true,
                            })
                        }
                    />
                }
            >
                <PrivacyNotice />
            </Screen>
        )
    }

    const labelOf = ({ page }: PageDraft): string =>
        t(
            idType === "passport" && page === "front"
                ? "capture.passportPage"
                : `page.${page}`,
        )
    const missing = pages.filter(({ file, isOptional }) => !file && !isOptional)
    const progressText = progress && t("capture.uploading", progress)
    return (
        <Screen
            title={t("capture.title")}
            footer={
                <>
                    {!!failure && (
                        <InlineAlert
                            tone="danger"
                            message={`${describeError(failure)} ${t("capture.kept")}`}
                        />
                    )}
                    {missing.length > 0 && (
                        <AppText
                            variant="small"
                            color="muted"
                            align="center"
                            aria-live="polite"
                        >
                            {t("capture.missing", {
                                count: missing.length,
                                pages: missing
                                    .map(labelOf)
                                    .join(", ")
                                    .toLowerCase(),
                            })}
                        </AppText>
                    )}
                    {progress && (
                        <ProgressBar
                            value={progress.share}
                            label={progressText!}
                        />
                    )}
                    <Button
                        label={
                            progressText ??
                            t(failure ? "common:retry" : "submit")
                        }
                        isDisabled={missing.length > 0}
                        onPress={submit}
                    />
                </>
            }
        >
            {rejected && <RejectionAlert credential={rejected} />}
            <ChoiceTiles
                label={t("capture.type")}
                value={idType}
                isDisabled={!!progress}
                onChange={(chosen) =>
                    useIdentityDraftStore.setState({ idType: chosen })
                }
                options={ID_TYPES.map((value) => ({
                    value,
                    label: t(`idType.${value}`),
                    icon: TYPE_ICONS[value],
                }))}
            />
            <InlineAlert icon="lightbulb-outline" message={t("capture.tips")} />
            {pages.map((draft) => (
                <PhotoSlot
                    key={draft.page}
                    draft={draft}
                    label={labelOf(draft)}
                    isDisabled={!!progress}
                />
            ))}
        </Screen>
    )
}
