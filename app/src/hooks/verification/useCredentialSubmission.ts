import { profileApi } from "@avalado/contract/profiles/endpoints"
import type { CredentialInput } from "@avalado/contract/verification/credentials"
import { credentialApi } from "@avalado/contract/verification/endpoints"
import { StackActions, useNavigation } from "@react-navigation/native"
import { useTranslation } from "react-i18next"
import { showToast } from "../../store/overlayStore"
import { useAskForNotifications } from "../chat/useAskForNotifications"
import { useApiMutation } from "../useApiMutation"

/** Sends a credential, then shows the status screen, which takes the form's place when a link opened the form. */
export function useCredentialSubmission(): (
    body: CredentialInput,
) => Promise<void> {
    const { t } = useTranslation("verification")
    const navigation = useNavigation()
    const askForNotifications = useAskForNotifications()
    const submission = useApiMutation(credentialApi.submit, {
        invalidates: [credentialApi.mine, profileApi.read],
    })
    return async (body) => {
        await submission.run({ body })
        showToast(t("submitted"))
        if (navigation.isFocused())
            navigation.dispatch(StackActions.popTo("Verification"))
        askForNotifications()
    }
}
