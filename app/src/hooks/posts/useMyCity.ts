import type { PlaceSummary } from "@avalado/contract/places/schemas"
import { myCityApi, postApi } from "@avalado/contract/posts/endpoints"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import type { CityPickerProps } from "../../components/features/places/CityPicker"
import { showError } from "../../store/overlayStore"
import { useApiMutation } from "../useApiMutation"
import { useApiQuery } from "../useApiQuery"

interface MyCity {
    /** Undefined until it has loaded. */
    city: PlaceSummary | null | undefined
    openPicker: () => void
    clear: () => Promise<unknown>
    /** Spread into a `CityPicker`. */
    picker: CityPickerProps
}

export function useMyCity(): MyCity {
    const { t } = useTranslation("posts")
    const [isOpen, setIsOpen] = useState(false)
    const city = useApiQuery(myCityApi.read, {}).data?.city
    const { run } = useApiMutation(myCityApi.choose, {
        invalidates: [myCityApi.read, postApi.feed],
    })
    return {
        city,
        openPicker: () => setIsOpen(true),
        clear: () => run({ body: { city: null } }),
        picker: {
            title: t("city.label"),
            isMunicipalityOnly: true,
            value: city?.id,
            isOpen,
            onClose: () => setIsOpen(false),
            onChange: (id) => void run({ body: { city: id } }).catch(showError),
        },
    }
}
