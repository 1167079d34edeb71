import { type Card, SEARCH_ORDERS } from "@avalado/contract/search/schemas"
import type { FlashListRef } from "@shopify/flash-list"
import { type ReactElement, useCallback, useEffect, useRef } from "react"
import { useTranslation } from "react-i18next"
import { EmptyState } from "../../components/common/EmptyState"
import { PagedList } from "../../components/common/PagedList"
import { Screen } from "../../components/common/Screen"
import { SortPill } from "../../components/common/SortPill"
import { FilterSheet } from "../../components/features/search/FilterSheet"
import { NoResults } from "../../components/features/search/NoResults"
import { ResultRow } from "../../components/features/search/ResultRow"
import { ResultsHeader } from "../../components/features/search/ResultsHeader"
import { SearchBox } from "../../components/features/search/SearchBox"
import { useSearch } from "../../hooks/search/useSearch"
import { goTo } from "../../navigation/navigate"

export function SearchScreen(): ReactElement {
    const { t } = useTranslation("search")
    const search = useSearch()
    const { q, city, verified, sort } = search.criteria
    const list = useRef<FlashListRef<Card>>(null)

    useEffect(() => {
        list.current?.scrollToOffset({ offset: 0, animated: false })
    }, [q, city, verified, sort])

    // Rows keep one handler, so that typing does not redraw them.
    const latest = useRef(search)
    useEffect(() => {
        latest.current = search
    })
    const open = useCallback((userId: string) => {
        latest.current.keep(latest.current.criteria.q)
        goTo("Profile", { userId })
    }, [])

    return (
        <Screen
            title={t("title")}
            isFixed
            isFlush
            actions={
                <>
                    <SortPill
                        options={SEARCH_ORDERS.map((value) => ({
                            value,
                            label: t(`sort.${value}`),
                            description: t(`sortHint.${value}`),
                        }))}
                        value={sort}
                        onChange={(value) => search.change({ sort: value })}
                    />
                    <FilterSheet search={search} />
                </>
            }
            toolbar={<SearchBox search={search} />}
        >
            <PagedList
                listRef={list}
                query={search.results}
                // A row changes in place, which is quicker than making another.
                keyOf={(_, place) => String(place)}
                renderItem={(card) => <ResultRow card={card} onOpen={open} />}
                header={<ResultsHeader search={search} />}
                empty={<NoResults search={search} />}
                refusal={
                    search.isCityUnknown && (
                        <EmptyState
                            icon="map-marker-outline"
                            message={t("places.none")}
                            action={{
                                label: t("places.searchAnywhere"),
                                onPress: () => search.changeCity(undefined),
                            }}
                        />
                    )
                }
            />
        </Screen>
    )
}
