import type { Loosening } from "@avalado/contract/search/schemas"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { cachePlace, usePlaceLabeler } from "../../../hooks/places/usePlace"
import type { Search } from "../../../hooks/search/useSearch"
import { useFormat } from "../../../hooks/useFormat"
import { Button } from "../../common/Button"
import { EmptyState } from "../../common/EmptyState"
import { Stack } from "../../common/Stack"

export function NoResults({ search }: { search: Search }): ReactElement {
    const { t } = useTranslation(["search", "common"])
    const format = useFormat()
    const labelOf = usePlaceLabeler()
    const { criteria, results } = search
    const loosenings = results.firstPage?.loosenings ?? []

    function describe({ city, verified, q }: Loosening): string {
        if (q) return t("onlyWords", { text: q })
        if (city?.id === criteria.city) return t("withUnverified")
        const place = city ? labelOf(city) : t("places.anywhere")
        return verified === criteria.verified
            ? place
            : t("placeWithUnverified", { place })
    }

    function loosen({ city, verified, q = search.words }: Loosening): void {
        if (city) cachePlace(city)
        search.changeCity(city?.id, { verified, q })
    }

    // When no filter is to blame, clearing them alone would be a dead end.
    function clear(): void {
        if (loosenings.some((way) => !way.q)) search.clearFilters()
        else search.change({ q: "", city: undefined, verified: false })
    }

    return (
        <EmptyState
            icon="account-search-outline"
            message={t("empty")}
            detail={t(loosenings.length > 0 ? "emptyLoosen" : "emptyRetype")}
        >
            <Stack gap="sm">
                {loosenings.map((way) => (
                    <Button
                        key={`${way.city?.id} ${way.verified}`}
                        variant="outlined"
                        isCompact
                        label={t("counted", {
                            label: describe(way),
                            shown: format.number(way.count),
                        })}
                        onPress={() => loosen(way)}
                    />
                ))}
                <Button
                    isCompact
                    label={t("common:clearFilters")}
                    onPress={clear}
                />
            </Stack>
        </EmptyState>
    )
}
