import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { RADIUS, SIZE, SPACE } from "../../config/theme/tokens"
import { useIsCramped } from "../../hooks/useTextRoom"
import { createStyles } from "../../hooks/useTheme"
import { AppText } from "./AppText"
import { Icon } from "./Icon"
import type { Option } from "./Option"
import { OptionSheet } from "./OptionSheet"
import { Touchable } from "./Touchable"

interface SortPillProps<Value> {
    options: readonly Option<Value>[]
    value: Value
    onChange: (value: Value) => void
}

export function SortPill<Value extends string>({
    options,
    value,
    onChange,
}: SortPillProps<Value>): ReactElement {
    const { t } = useTranslation()
    const styles = useStyles()
    const [isOpen, setIsOpen] = useState(false)
    const isCramped = useIsCramped()
    const label = options.find((option) => option.value === value)?.label
    return (
        <>
            <Touchable
                aria-label={`${t("sortBy")}: ${label}`}
                onPress={() => setIsOpen(true)}
                style={styles.target}
            >
                <View style={styles.pill}>
                    <Icon name="swap-vertical" size={18} />
                    {!isCramped && (
                        <AppText variant="label" numberOfLines={1}>
                            {label}
                        </AppText>
                    )}
                    <Icon name="chevron-down" size={18} color="muted" />
                </View>
            </Touchable>
            <OptionSheet
                title={t("sortBy")}
                isOpen={isOpen}
                onClose={() => setIsOpen(false)}
                options={options}
                value={value}
                onChange={onChange}
            />
        </>
    )
}

const useStyles = createStyles(({ colors }) => ({
    target: { minHeight: SIZE.touch, flexShrink: 1, justifyContent: "center" },
    pill: {
        flexDirection: "row",
        alignItems: "center",
        gap: SPACE.xs,
        minHeight: 36,
        paddingHorizontal: 10,
        borderRadius: RADIUS.pill,
        borderWidth: 1,
        borderColor: colors.outline,
        backgroundColor: colors.field,
    },
}))
