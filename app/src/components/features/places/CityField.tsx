import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import { usePlaceLabel } from "../../../hooks/places/usePlace"
import type { FieldProps } from "../../common/FieldFrame"
import { PickerField } from "../../common/PickerField"
import { CityPicker, type CityPickerProps } from "./CityPicker"

type CityFieldProps = Omit<FieldProps<string>, "value"> &
    Pick<
        CityPickerProps,
        "value" | "isMunicipalityOnly" | "countFor" | "onClear"
    >

/** Its value is a place's id. */
export function CityField({
    value,
    onChange,
    onClear,
    isMunicipalityOnly,
    countFor,
    ...field
}: CityFieldProps): ReactElement {
    const { t } = useTranslation("search")
    const [isOpen, setIsOpen] = useState(false)
    return (
        <>
            <PickerField
                {...field}
                text={usePlaceLabel(value)}
                placeholder={t(onClear ? "places.anywhere" : "places.choose")}
                icon="map-marker-outline"
                onPress={() => setIsOpen(true)}
            />
            <CityPicker
                title={field.label}
                isOpen={isOpen}
                onClose={() => setIsOpen(false)}
                value={value}
                onChange={(id) => onChange(id)}
                onClear={onClear}
                isMunicipalityOnly={isMunicipalityOnly}
                countFor={countFor}
            />
        </>
    )
}
