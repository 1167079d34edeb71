import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import { AppText } from "../../components/common/AppText"
import { Button } from "../../components/common/Button"
import { ChoiceTiles } from "../../components/common/ChoiceTiles"
import { Screen } from "../../components/common/Screen"
import { openAfterSignIn } from "../../navigation/linking"
import { useSessionStore } from "../../store/sessionStore"

export function RoleChoiceScreen(): ReactElement {
    const { t } = useTranslation(["auth", "common"])
    const [role, setRole] = useState<"client" | "professional">("client")

    function proceed(): void {
        if (role === "professional") openAfterSignIn("ProfileEdit")
        useSessionStore.setState({ isChoosingRole: false })
    }

    return (
        <Screen
            title={t("role.title")}
            width="narrow"
            footer={<Button label={t("common:continue")} onPress={proceed} />}
        >
            <ChoiceTiles
                label={t("role.title")}
                isLabelHidden
                columns={1}
                value={role}
                onChange={setRole}
                options={[
                    {
                        value: "client",
                        icon: "account-search-outline",
                        label: t("role.client"),
                        description: t("role.clientDetail"),
                    },
                    {
                        value: "professional",
                        icon: "briefcase-check-outline",
                        label: t("role.professional"),
                        description: t("role.professionalDetail"),
                    },
                ]}
            />
            <AppText variant="small" color="muted">
                {t("role.intro")}
            </AppText>
        </Screen>
    )
}
