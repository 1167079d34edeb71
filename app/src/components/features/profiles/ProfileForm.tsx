import {
    type Profile,
    PROFILE_LIMITS,
} from "@avalado/contract/profiles/schemas"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { useProfileForm } from "../../../hooks/profiles/useProfileForm"
import { useIsOnline } from "../../../hooks/useIsOnline"
import { AppText } from "../../common/AppText"
import { Button } from "../../common/Button"
import { InlineAlert } from "../../common/InlineAlert"
import { OfflineNotice } from "../../common/OfflineNotice"
import { ProgressBar } from "../../common/ProgressBar"
import { Screen } from "../../common/Screen"
import { TextField } from "../../common/TextField"
import { CityField } from "../places/CityField"
import { PhotoField } from "./PhotoField"
import { ProfessionField } from "./ProfessionField"
import { SpecialtiesField } from "./SpecialtiesField"
import { TrainingFields } from "./TrainingFields"

export function ProfileForm({ profile }: { profile?: Profile }): ReactElement {
    const { t } = useTranslation(["profiles", "common"])
    const isOnline = useIsOnline()
    const { form, save, progress } = useProfileForm(profile)
    // These have no input that the form could scroll to.
    const hasHiddenError = ["photoUrl", "profession", "city"].some(form.errorOf)
    return (
        <Screen
            title={t(profile ? "edit" : "form.setupTitle")}
            footer={
                <>
                    <OfflineNotice />
                    <InlineAlert
                        tone="danger"
                        message={
                            form.error ??
                            (hasHiddenError ? t("form.checkFields") : null)
                        }
                    />
                    {progress !== null && (
                        <ProgressBar
                            label={t("form.uploading")}
                            value={progress}
                        />
                    )}
                    <Button
                        label={t(
                            profile ? "common:save" : "form.saveAndContinue",
                        )}
                        isDisabled={!isOnline}
                        onPress={save}
                    />
                </>
            }
        >
            {!profile && (
                <AppText color="muted">{t("form.setupIntro")}</AppText>
            )}
            <PhotoField
                name={form.values.displayName}
                {...form.field("photoUrl")}
            />
            <TextField
                label={t("form.name")}
                hint={t("form.nameHint")}
                autoComplete="name"
                autoCapitalize="words"
                {...form.field("displayName")}
            />
            <ProfessionField
                label={t("form.profession")}
                {...form.field("profession")}
            />
            <CityField
                label={t("form.city")}
                isMunicipalityOnly
                {...form.field("city")}
            />
            <SpecialtiesField form={form} />
            <TextField
                label={t("form.bio")}
                placeholder={t("form.bioPlaceholder")}
                isOptional
                multiline
                limit={PROFILE_LIMITS.bioLength}
                {...form.field("bio")}
            />
            <TrainingFields form={form} />
        </Screen>
    )
}
