import { accountApi } from "@avalado/contract/accounts/endpoints"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { QueryState } from "../../components/common/QueryState"
import { Screen } from "../../components/common/Screen"
import { Stack } from "../../components/common/Stack"
import { LegalBlock } from "../../components/features/account/LegalBlock"
import { useApiQuery } from "../../hooks/useApiQuery"
import { useParams } from "../../navigation/navigate"

export function LegalScreen(): ReactElement {
    const { t } = useTranslation("account")
    const name = useParams<"Legal">().name === "privacy" ? "privacy" : "terms"
    const query = useApiQuery(accountApi.legalDocument, { params: { name } })
    return (
        <Screen title={t(`legal.${name}`)}>
            <QueryState query={query}>
                {({ blocks }) => (
                    <Stack gap="ms">
                        {blocks.map((block, index) => (
                            <LegalBlock key={index} {...block} />
                        ))}
                    </Stack>
                )}
            </QueryState>
        </Screen>
    )
}
