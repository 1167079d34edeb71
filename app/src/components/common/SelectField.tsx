import { type ReactElement, useState } from "react"
import type { FieldProps } from "./FieldFrame"
import type { Option } from "./Option"
import { OptionSheet } from "./OptionSheet"
import { PickerField } from "./PickerField"

interface SelectFieldProps<Value> extends Omit<FieldProps<Value>, "value"> {
    value: Value | "" | null | undefined
    options: readonly Option<Value>[]
    placeholder?: string
    /** Adds a search pill, which calls this with what is typed. */
    search?: (text: string) => readonly Option<Value>[]
}

export function SelectField<Value extends string | number>({
    value,
    onChange,
    options,
    search,
    ...field
}: SelectFieldProps<Value>): ReactElement {
    const [isOpen, setIsOpen] = useState(false)
    const chosen = options.find((option) => option.value === value)
    return (
        <>
            <PickerField
                {...field}
                text={chosen?.label}
                onPress={() => setIsOpen(true)}
            />
            <OptionSheet
                title={field.label}
                isOpen={isOpen}
                onClose={() => setIsOpen(false)}
                options={options}
                value={chosen?.value}
                onChange={onChange}
                search={search}
            />
        </>
    )
}
