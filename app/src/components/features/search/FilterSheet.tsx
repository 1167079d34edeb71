import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import { useResultCount } from "../../../hooks/search/useResultCount"
import type { Search } from "../../../hooks/search/useSearch"
import { Button } from "../../common/Button"
import { FilterButton } from "../../common/FilterButton"
import { Sheet } from "../../common/Sheet"
import { CityField } from "../places/CityField"
import { VerifiedSwitch } from "./VerifiedSwitch"

/** The filter icon and its sheet. A change applies at once, so the count is live. */
export function FilterSheet({ search }: { search: Search }): ReactElement {
    const { t } = useTranslation(["search", "common"])
    const [isOpen, setIsOpen] = useState(false)
    const { city, verified } = search.criteria
    const count = useResultCount(search.results.firstPage, verified)
    const filtersOn = [city, verified].filter(Boolean).length
    const close = (): void => setIsOpen(false)
    return (
        <>
            <FilterButton count={filtersOn} onPress={() => setIsOpen(true)} />
            <Sheet
                title={t("common:filters")}
                isOpen={isOpen}
                onClose={close}
                footer={
                    <>
                        <Button
                            variant="outlined"
                            label={t("common:clearFilters")}
                            isDisabled={filtersOn === 0}
                            onPress={search.clearFilters}
                        />
                        <Button
                            label={
                                count
                                    ? t("showResults", { ...count })
                                    : t("common:done")
                            }
                            onPress={close}
                        />
                    </>
                }
            >
                <CityField
                    label={t("places.city")}
                    value={city}
                    onChange={search.changeCity}
                    onClear={() => search.changeCity(undefined)}
                    countFor={{ text: search.words, verified }}
                />
                <VerifiedSwitch search={search} />
            </Sheet>
        </>
    )
}
