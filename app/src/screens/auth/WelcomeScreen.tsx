import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet } from "react-native"
import { ErrorState } from "../../components/common/ErrorState"
import { InlineAlert } from "../../components/common/InlineAlert"
import { Screen } from "../../components/common/Screen"
import { SegmentedControl } from "../../components/common/SegmentedControl"
import { Stack } from "../../components/common/Stack"
import { Brand } from "../../components/features/auth/Brand"
import { DemoAccounts } from "../../components/features/auth/DemoAccounts"
import { EmailSignIn } from "../../components/features/auth/EmailSignIn"
import { LegalLinks } from "../../components/features/auth/LegalLinks"
import { PhoneSignIn } from "../../components/features/auth/PhoneSignIn"
import { useServerInfo } from "../../hooks/useServerInfo"
import { useSessionStore } from "../../store/sessionStore"

export function WelcomeScreen(): ReactElement {
    const { t } = useTranslation("auth")
    const { data: info, error, refetch } = useServerInfo()
    const notice = useSessionStore((state) => state.notice)
    const [method, setMethod] = useState<"email" | "phone">("email")
    return (
        <Screen title="Avalado" isHeaderless width="narrow">
            <Stack style={styles.form}>
                <Brand />
                <InlineAlert tone="warning" message={notice} />
                {!info && error && (
                    <ErrorState isInline error={error} onRetry={refetch} />
                )}
                {info?.hasPhoneSignIn && (
                    <SegmentedControl
                        label={t("method")}
                        value={method}
                        onChange={setMethod}
                        options={[
                            { value: "email", label: t("byEmail") },
                            { value: "phone", label: t("byPhone") },
                        ]}
                    />
                )}
                {method === "email" ? <EmailSignIn /> : <PhoneSignIn />}
                {info?.isDemo && <DemoAccounts />}
            </Stack>
            <LegalLinks />
        </Screen>
    )
}

// From the top, so that nothing moves under the finger when the form grows.
const styles = StyleSheet.create({ form: { flexGrow: 1 } })
