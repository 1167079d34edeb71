import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { EmptyState } from "./EmptyState"
import { Icon } from "./Icon"
import { ListRow } from "./ListRow"
import type { Option } from "./Option"
import { SearchPill } from "./SearchPill"
import { Sheet } from "./Sheet"

interface OptionSheetProps<Value> {
    title: string
    isOpen: boolean
    onClose: () => void
    options: readonly Option<Value>[]
    value?: Value
    onChange: (value: Value) => void
    search?: (text: string) => readonly Option<Value>[]
}

export function OptionSheet<Value extends string | number>({
    title,
    isOpen,
    onClose,
    options,
    value,
    onChange,
    search,
}: OptionSheetProps<Value>): ReactElement {
    const { t } = useTranslation()
    const [text, setText] = useState("")
    const shown = search && text.trim() ? search(text) : options

    function close(): void {
        setText("")
        onClose()
    }

    return (
        <Sheet
            title={title}
            isOpen={isOpen}
            onClose={close}
            isTall={!!search}
            isFlush
            header={
                search && (
                    <SearchPill
                        label={t("search")}
                        value={text}
                        onChange={setText}
                    />
                )
            }
        >
            {shown.length === 0 && (
                <EmptyState icon="magnify" message={t("noMatches")} />
            )}
            <View role="radiogroup" aria-label={title}>
                {shown.map((option) => (
                    <ListRow
                        key={option.value}
                        role="radio"
                        title={option.label}
                        subtitle={option.description}
                        leading={option.icon && <Icon name={option.icon} />}
                        isSelected={option.value === value}
                        isInset
                        onPress={() => {
                            close()
                            onChange(option.value)
                        }}
                    />
                ))}
            </View>
        </Sheet>
    )
}
