import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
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
    const info = useServerInfo().data
    const notice = useSessionStore((state) => state.notice)
    const [method, setMethod] = useState<"email" | "phone">("email")
    return (
        <Screen title="Avalado" isHeaderless width="narrow">
            <Stack justify="center" style={FILLS}>
                <Brand />
                <InlineAlert tone="warning" message={notice} />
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

const FILLS = { flexGrow: 1 }
