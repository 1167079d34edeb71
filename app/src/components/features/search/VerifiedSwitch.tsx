import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import type { Search } from "../../../hooks/search/useSearch"
import { useFormat } from "../../../hooks/useFormat"
import { SwitchField } from "../../common/SwitchField"

export function VerifiedSwitch({ search }: { search: Search }): ReactElement {
    const { t } = useTranslation("search")
    const format = useFormat()
    const { total, verifiedTotal = 0 } = search.results.firstPage ?? {}
    const share = total
        ? t("verifiedShare", {
              verified: format.number(verifiedTotal),
              total: format.number(total),
          })
        : undefined
    return (
        <SwitchField
            label={t("verifiedOnly")}
            hint={
                share ? `${share}. ${t("verifiedMeans")}` : t("verifiedMeans")
            }
            value={search.criteria.verified}
            onChange={(verified) => search.change({ verified })}
        />
    )
}
