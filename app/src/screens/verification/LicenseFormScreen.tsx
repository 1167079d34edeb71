import { credentialApi } from "@avalado/contract/verification/endpoints"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { QueryState } from "../../components/common/QueryState"
import { Screen } from "../../components/common/Screen"
import { LicenseForm } from "../../components/features/verification/LicenseForm"
import { useApiQuery } from "../../hooks/useApiQuery"
import { useParams } from "../../navigation/navigate"

export function LicenseFormScreen(): ReactElement {
    const { t } = useTranslation("verification")
    const credentialId = useParams<"LicenseForm">()?.credentialId
    const query = useApiQuery(credentialApi.mine, {})
    if (!query.data) {
        return (
            <Screen title={t("license.title")}>
                <QueryState query={query}>{() => null}</QueryState>
            </Screen>
        )
    }
    return (
        <LicenseForm
            verification={query.data}
            rejected={query.data.credentials.find(
                ({ id, state }) => id === credentialId && state === "rejected",
            )}
        />
    )
}
