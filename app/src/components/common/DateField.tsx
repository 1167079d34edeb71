import DateTimePicker, {
    DateTimePickerAndroid,
} from "@react-native-community/datetimepicker"
import { parseISO } from "date-fns/parseISO"
import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import { Keyboard, Platform } from "react-native"
import { useFormat } from "../../hooks/useFormat"
import { useLanguage } from "../../hooks/useLanguage"
import { useTheme } from "../../hooks/useTheme"
import { toDateText } from "../../utils/format"
import { Button } from "./Button"
import type { DateFieldProps } from "./DateFieldProps"
import { PickerField } from "./PickerField"

export function DateField({
    value,
    onChange,
    min,
    max,
    opensAt,
    ...field
}: DateFieldProps): ReactElement {
    const { t } = useTranslation()
    const format = useFormat()
    const language = useLanguage()
    const { isDark } = useTheme()
    const [turned, setTurned] = useState<Date>()
    const limits = {
        minimumDate: min ? parseISO(min) : undefined,
        maximumDate: max ? parseISO(max) : undefined,
    }

    // Each turn of the wheels counts, since a form's own button is in reach while they show.
    function turn(date: Date): void {
        setTurned(date)
        onChange(toDateText(date))
    }

    function choose(date: Date): void {
        setTurned(undefined)
        onChange(toDateText(date))
    }

    function open(): void {
        Keyboard.dismiss()
        const start = parseISO(
            `${value || (opensAt ?? toDateText(new Date()))}T12:00`,
        )
        if (Platform.OS !== "android")
            return setTurned(turned ? undefined : start)
        DateTimePickerAndroid.open({
            ...limits,
            value: start,
            mode: "date",
            // A date years away, such as a birthday, is otherwise hundreds of swipes off.
            startOnYearSelection: !value && !!opensAt,
            onValueChange: (_, date) => choose(date),
        })
    }

    return (
        <>
            <PickerField
                {...field}
                text={value && format.date(value, "long")}
                placeholder={t("chooseDate")}
                icon="calendar-blank-outline"
                onPress={open}
            />
            {turned && (
                <>
                    <DateTimePicker
                        {...limits}
                        value={turned}
                        mode="date"
                        display="spinner"
                        locale={language}
                        themeVariant={isDark ? "dark" : "light"}
                        onValueChange={(_, date) => turn(date)}
                    />
                    <Button
                        label={t("done")}
                        variant="outlined"
                        isCompact
                        onPress={() => choose(turned)}
                    />
                </>
            )}
        </>
    )
}
