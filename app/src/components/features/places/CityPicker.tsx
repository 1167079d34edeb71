import { LONGEST_QUERY } from "@avalado/contract/places/schemas"
import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import { cachePlace } from "../../../hooks/places/usePlace"
import {
    type PlaceChoice,
    type PlaceScope,
    usePlaceChoices,
} from "../../../hooks/places/usePlaceChoices"
import { useRecentPlacesStore } from "../../../store/recentPlacesStore"
import { QueryState } from "../../common/QueryState"
import { SearchPill } from "../../common/SearchPill"
import { Sheet } from "../../common/Sheet"
import { WaitingVeil } from "../../common/WaitingVeil"
import { PlaceList } from "./PlaceList"
import { useIsWide } from "../../../hooks/useIsWide"

export interface CityPickerProps extends PlaceScope {
    title?: string
    isOpen: boolean
    onClose: () => void
    /** A place's id. */
    value?: string | null
    onChange: (id: string, place: PlaceChoice) => void
    /** Adds "All of Mexico" as a choice. */
    onClear?: () => void
}

/** Asks the server nothing while closed, and starts afresh each time. */
export function CityPicker(props: CityPickerProps): ReactElement | null {
    return props.isOpen ? <OpenPicker {...props} /> : null
}

function OpenPicker({
    title,
    onClose,
    value,
    onChange,
    onClear,
    isMunicipalityOnly,
    countFor,
}: CityPickerProps): ReactElement {
    const { t } = useTranslation("search")
    const isWide = useIsWide()
    const remember = useRecentPlacesStore((store) => store.remember)
    const [text, setText] = useState("")
    const choices = usePlaceChoices(text, { isMunicipalityOnly, countFor })

    function choose(place: PlaceChoice): void {
        onClose()
        cachePlace(place)
        remember(place.id)
        onChange(place.id, place)
    }

    function clear(): void {
        onClose()
        onClear?.()
    }

    // Several places may share a name, so Enter never guesses between them.
    function chooseFirst(): void {
        const places = choices.data?.items ?? []
        const names = new Set(places.map(({ kind, name }) => `${kind} ${name}`))
        const isClear =
            !choices.isPlaceholderData && names.size === places.length
        if (places[0] && text.trim() && isClear) choose(places[0])
    }

    return (
        <Sheet
            title={title ?? t("places.city")}
            isOpen
            onClose={onClose}
            isTall
            isFlush
            header={
                <SearchPill
                    label={t(
                        isMunicipalityOnly
                            ? "places.municipalityBox"
                            : "places.box",
                    )}
                    value={text}
                    onChange={setText}
                    onSubmit={chooseFirst}
                    maxLength={LONGEST_QUERY}
                    // On a phone, the keyboard would cover the recent and big cities.
                    autoFocus={isWide}
                />
            }
        >
            <QueryState query={choices}>
                {({ items }) => (
                    <PlaceList
                        places={items}
                        value={value}
                        onChoose={choose}
                        onClear={onClear && text === "" ? clear : undefined}
                    />
                )}
            </QueryState>
            {choices.isPlaceholderData && <WaitingVeil />}
        </Sheet>
    )
}
