import { accountApi } from "@avalado/contract/accounts/endpoints"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { AppText } from "../../components/common/AppText"
import { QueryState } from "../../components/common/QueryState"
import { Screen } from "../../components/common/Screen"
import { Stack } from "../../components/common/Stack"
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
                        {blocks.map(({ isHeading, text }, index) => (
                            <AppText
                                key={index}
                                variant={isHeading ? "heading" : "body"}
                                selectable
                            >
                                {text}
                            </AppText>
                        ))}
                    </Stack>
                )}
            </QueryState>
        </Screen>
    )
}
