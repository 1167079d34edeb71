import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import type { Search } from "../../../hooks/search/useSearch"
import { type ActiveFilter, ActiveFilters } from "../../common/ActiveFilters"
import { Button } from "../../common/Button"
import { Divider } from "../../common/Divider"
import { Row } from "../../common/Row"
import { Stack } from "../../common/Stack"
import { CityPicker } from "../places/CityPicker"
import { ResultCount } from "./ResultCount"
import { Suggestions } from "./Suggestions"
import { TextNotes } from "./TextNotes"
import { VerifiedSwitch } from "./VerifiedSwitch"

export function ResultsHeader({ search }: { search: Search }): ReactElement {
    const { t } = useTranslation("search")
    const [isPicking, setIsPicking] = useState(false)
    const { q, city, verified } = search.criteria
    const clearCity = (): void => search.changeCity(undefined)

    const filters: ActiveFilter[] = []
    if (search.cityLabel) {
        filters.push({ label: search.cityLabel, onRemove: clearCity })
    }
    if (verified) {
        filters.push({
            label: t("verifiedChip"),
            onRemove: () => search.change({ verified: false }),
        })
    }

    return (
        <Stack gap="sm">
            {q === "" && (
                <Suggestions onChoose={(text) => search.change({ q: text })} />
            )}
            {/* Above the chips, so that the switch stays under the finger when its chip appears. */}
            <VerifiedSwitch search={search} />
            <Stack gap="none">
                <ActiveFilters
                    filters={filters}
                    onClear={search.clearFilters}
                />
                <TextNotes search={search} />
                <Row wrap justify="space-between">
                    <ResultCount search={search} />
                    <Button
                        variant="link"
                        icon="map-marker-outline"
                        label={t(city ? "places.change" : "places.choose")}
                        onPress={() => setIsPicking(true)}
                    />
                </Row>
                <Divider />
            </Stack>
            <CityPicker
                isOpen={isPicking}
                onClose={() => setIsPicking(false)}
                value={city}
                onChange={(id) => search.changeCity(id)}
                onClear={clearCity}
                countFor={{ text: search.words, verified }}
            />
        </Stack>
    )
}
