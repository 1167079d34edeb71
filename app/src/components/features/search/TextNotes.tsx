import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { cachePlace, usePlaceLabeler } from "../../../hooks/places/usePlace"
import type { Search } from "../../../hooks/search/useSearch"
import { useFormat } from "../../../hooks/useFormat"
import { AppText } from "../../common/AppText"
import { Chip } from "../../common/Chip"
import { ChipStrip } from "../../common/ChipStrip"

/** How the text was read: its corrections, and the other places that it may mean. */
export function TextNotes({ search }: { search: Search }): ReactElement {
    const { t } = useTranslation("search")
    const format = useFormat()
    const labelOf = usePlaceLabeler()
    const { searchedFor, cityInText } = search.results.firstPage ?? {}
    return (
        <>
            {!!searchedFor && (
                <AppText variant="small" color="accentText" aria-live="polite">
                    {t("searchedFor", { text: searchedFor })}
                </AppText>
            )}
            {!!cityInText?.choices.length && (
                <ChipStrip label={t("places.city")}>
                    <AppText variant="caption" color="muted">
                        {t(cityInText.isApplied ? "otherPlace" : "meantPlace")}
                    </AppText>
                    {cityInText.choices.map(({ count, ...place }) => (
                        <Chip
                            key={place.id}
                            label={t("counted", {
                                label: labelOf(place),
                                shown: format.number(count),
                            })}
                            onPress={() => {
                                cachePlace(place)
                                search.change({
                                    q: cityInText.otherWords,
                                    city: place.id,
                                })
                            }}
                        />
                    ))}
                </ChipStrip>
            )}
        </>
    )
}
