import { accountApi } from "@avalado/contract/accounts/endpoints"
import { check } from "@avalado/contract/core/issues"
import { profileApi } from "@avalado/contract/profiles/endpoints"
import { type Profile, profileInput } from "@avalado/contract/profiles/schemas"
import { useRef, useState } from "react"
import { useTranslation } from "react-i18next"
import {
    findCostlyChange,
    type ProfileDraft,
    toDraft,
    toProfileInput,
    withoutBlankTraining,
} from "../../components/features/profiles/profileDraft"
import { goBack, replaceWith } from "../../navigation/navigate"
import { callApi } from "../../services/api/client"
import { uploadFile } from "../../services/media/uploadFile"
import { askToConfirm, showToast } from "../../store/overlayStore"
import { setUser } from "../../store/sessionStore"
import { useApiMutation } from "../useApiMutation"
import type { CheckedForm } from "../useCheckedForm"
import { useScreenForm } from "../useScreenForm"
import { useUser } from "../useUser"

export interface ProfileEditing {
    form: CheckedForm<ProfileDraft>
    save: () => Promise<void>
    /** From 0 to 1 while the photo uploads. */
    progress: number | null
}

/** Without a profile it is Professional Setup, which leads on to Verification. */
export function useProfileForm(profile: Profile | undefined): ProfileEditing {
    const { t } = useTranslation(["profiles", "common"])
    const user = useUser()
    const [defaults] = useState(() => toDraft(user.displayName ?? "", profile))
    const [progress, setProgress] = useState<number | null>(null)
    // A second try at saving does not upload the photo again.
    const uploads = useRef(new Map<string, string>())
    const saving = useApiMutation(profileApi.save)

    async function storePhoto(
        uri: string | null,
    ): Promise<string | null | undefined> {
        if (uri === defaults.photoUrl) return undefined
        if (uri === null) return null
        if (!uploads.current.has(uri)) {
            const { url } = await uploadFile({ uri }, "avatar", {
                onProgress: setProgress,
            }).finally(() => setProgress(null))
            uploads.current.set(uri, url)
        }
        return uploads.current.get(uri)
    }

    const form = useScreenForm({
        schema: profileInput,
        defaults,
        toInput: toProfileInput,
        async onSubmit(input, draft) {
            const photoUrl = await storePhoto(draft.photoUrl)
            await saving.run({ body: { ...input, photoUrl } })
            setUser(await callApi(accountApi.me, {}))
            if (!profile) return replaceWith("Verification")
            showToast(t("common:saved"))
            goBack()
        },
    })

    async function save(): Promise<void> {
        const draft = withoutBlankTraining(form.values)
        form.field("training").onChange(draft.training)
        const { isValid } = check(profileInput, toProfileInput(draft))
        const change = isValid && profile && findCostlyChange(profile, draft)
        const isAgreed =
            !change ||
            (await askToConfirm({
                title: t(`${change}.title`),
                message: t(`${change}.message`),
                confirmLabel: t(`${change}.confirm`),
                isDestructive: true,
            }))
        if (isAgreed) await form.submit()
    }

    return { form, save, progress }
}
