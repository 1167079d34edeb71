import { secondFactorApi } from "@avalado/contract/accounts/secondFactor"
import { useMutation } from "@tanstack/react-query"
import { setStringAsync } from "expo-clipboard"
import { Image } from "expo-image"
import { type ReactElement, useEffect } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet } from "react-native"
import { RADIUS } from "../../../config/theme/tokens"
import { callApi } from "../../../services/api/client"
import { showToast } from "../../../store/overlayStore"
import { AppText } from "../../common/AppText"
import { Button } from "../../common/Button"
import { ErrorState } from "../../common/ErrorState"
import { Spinner } from "../../common/Spinner"
import { Stack } from "../../common/Stack"

interface AuthenticatorKeyProps {
    email: string
    password: string
}

export function AuthenticatorKey({
    email,
    password,
}: AuthenticatorKeyProps): ReactElement {
    const { t } = useTranslation("security")
    // Not a query: coming back from the authenticator app would fetch another key.
    const { mutate, data, error } = useMutation({
        mutationFn: () =>
            callApi(secondFactorApi.enrol, { body: { email, password } }),
        gcTime: 0,
    })
    useEffect(() => mutate(), [mutate])

    if (error)
        return <ErrorState isInline error={error} onRetry={() => mutate()} />
    if (!data) return <Spinner />

    async function copy(key: string): Promise<void> {
        const isCopied = await setStringAsync(key)
        showToast(t(isCopied ? "factor.copied" : "factor.notCopied"), {
            isError: !isCopied,
        })
    }

    return (
        <Stack gap="sm">
            <AppText variant="small" color="muted">
                {t("factor.enrol")}
            </AppText>
            <Image
                source={data.qrImage}
                accessible
                accessibilityLabel={t("factor.picture")}
                cachePolicy="none"
                style={styles.picture}
            />
            <AppText selectable variant="small" weight="medium" align="center">
                {data.key.replace(/.{4}(?!$)/g, "$& ")}
            </AppText>
            <Button
                variant="link"
                icon="content-copy"
                label={t("factor.copy")}
                onPress={() => copy(data.key)}
            />
        </Stack>
    )
}

const styles = StyleSheet.create({
    picture: {
        alignSelf: "center",
        width: 200,
        height: 200,
        borderRadius: RADIUS.md,
    },
})
