import {
    LONGEST_QUERY,
    type PlaceSummary,
} from "@avalado/contract/places/schemas"
import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import { cachePlace } from "../../../hooks/places/usePlace"
import type { PlaceScope } from "../../../hooks/places/usePlaceChoices"
import { useRecentPlacesStore } from "../../../store/recentPlacesStore"
import { SearchPill } from "../../common/SearchPill"
import { Sheet } from "../../common/Sheet"
import { PlaceList } from "./PlaceList"

export interface CityPickerProps extends PlaceScope {
    title?: string
    isOpen: boolean
    onClose: () => void
    /** A place's id. */
    value?: string | null
    onChange: (id: string, place: PlaceSummary) => void
    /** Adds "All of Mexico" as a choice. */
    onClear?: () => void
}

export function CityPicker({
    title,
    isOpen,
    onClose,
    onChange,
    onClear,
    ...list
}: CityPickerProps): ReactElement {
    const { t } = useTranslation("search")
    const remember = useRecentPlacesStore((store) => store.remember)
    const [text, setText] = useState("")

    function close(): void {
        setText("")
        onClose()
    }

    function choose(place: PlaceSummary): void {
        close()
        cachePlace(place)
        remember(place.id)
        onChange(place.id, place)
    }

    function clear(): void {
        close()
        onClear?.()
    }

    return (
        <Sheet
            title={title ?? t("places.city")}
            isOpen={isOpen}
            onClose={close}
            isTall
            isFlush
            header={
                <SearchPill
                    label={t(
                        list.isMunicipalityOnly
                            ? "places.municipalityBox"
                            : "places.box",
                    )}
                    value={text}
                    onChange={setText}
                    maxLength={LONGEST_QUERY}
                />
            }
        >
            {isOpen && (
                <PlaceList
                    {...list}
                    text={text}
                    onChoose={choose}
                    onClear={onClear && clear}
                />
            )}
        </Sheet>
    )
}
