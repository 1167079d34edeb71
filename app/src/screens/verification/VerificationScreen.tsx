import { credentialApi } from "@avalado/contract/verification/endpoints"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { QueryState } from "../../components/common/QueryState"
import { Screen } from "../../components/common/Screen"
import { CredentialList } from "../../components/features/verification/CredentialList"
import { StandingAlert } from "../../components/features/verification/StandingAlert"
import { useApiQuery } from "../../hooks/useApiQuery"

const REFRESH_MS = 30_000

export function VerificationScreen(): ReactElement {
    const { t } = useTranslation("verification")
    const query = useApiQuery(
        credentialApi.mine,
        {},
        { refetchInterval: REFRESH_MS },
    )
    return (
        <Screen title={t("title")}>
            <QueryState query={query}>
                {(verification) => (
                    <>
                        <StandingAlert verification={verification} />
                        <CredentialList verification={verification} />
                    </>
                )}
            </QueryState>
        </Screen>
    )
}
