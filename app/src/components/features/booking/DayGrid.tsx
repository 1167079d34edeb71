import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { useWindowDimensions, View } from "react-native"
import { RADIUS, SIZE, SPACE, TYPE } from "../../../config/theme/tokens"
import { useFormat } from "../../../hooks/useFormat"
import { createStyles } from "../../../hooks/useTheme"
import { AppText } from "../../common/AppText"
import { Touchable } from "../../common/Touchable"

export interface GridDay {
    date: string
    /** Draws a dot, and is read aloud after the date. */
    mark?: string
    isDisabled?: boolean
}

interface DayGridProps {
    days: GridDay[]
    today: string
    value: string | undefined
    onChange: (date: string) => void
}

const COLUMNS = 7

export function DayGrid({
    days,
    today,
    value,
    onChange,
}: DayGridProps): ReactElement {
    const { t } = useTranslation("booking")
    const format = useFormat()
    const styles = useStyles()
    // On the narrowest phones a week of full targets needs the margins too.
    const room = useWindowDimensions().width - 2 * SPACE.side
    const bleed = Math.min(0, (room - COLUMNS * SIZE.touch) / 2)

    function renderDay({ date, mark, isDisabled }: GridDay): ReactElement {
        const isSelected = date === value
        const plainInk = date === today ? "accentText" : "text"
        const label = format.date(date, "weekdayLong")
        return (
            <Touchable
                key={date}
                role="radio"
                aria-checked={isSelected}
                aria-label={mark ? `${label}, ${mark}` : label}
                isDisabled={isDisabled}
                onPress={() => onChange(date)}
                style={[styles.day, isSelected && styles.selected]}
            >
                <AppText
                    variant="caption"
                    color={isSelected ? "onFill" : "muted"}
                    numberOfLines={1}
                    maxFontSizeMultiplier={1.4}
                    style={styles.weekday}
                >
                    {format.date(date, "weekdayAbbreviation")}
                </AppText>
                <AppText
                    variant="strong"
                    color={isSelected ? "onFill" : plainInk}
                    maxFontSizeMultiplier={1.6}
                >
                    {Number(date.slice(8))}
                </AppText>
                <View
                    style={[
                        styles.dot,
                        !!mark && (isSelected ? styles.onFill : styles.marked),
                    ]}
                />
            </Touchable>
        )
    }

    return (
        <View
            role="radiogroup"
            aria-label={t("slots.days")}
            style={[styles.grid, { marginHorizontal: bleed }]}
        >
            {days.map(renderDay)}
        </View>
    )
}

const useStyles = createStyles(({ colors }) => ({
    grid: { flexDirection: "row", flexWrap: "wrap", rowGap: SPACE.xs },
    day: {
        // Just under a seventh, so that rounding never wraps the last day.
        flexBasis: "14%",
        flexGrow: 1,
        alignItems: "center",
        paddingVertical: SPACE.sm,
        borderRadius: RADIUS.md,
    },
    // Browsers ignore the multiplier above, and a column cannot grow.
    weekday: { fontSize: Math.min(TYPE.caption.fontSize, 17) },
    selected: { backgroundColor: colors.fill },
    dot: { width: 6, height: 6, marginTop: 2, borderRadius: RADIUS.pill },
    marked: { backgroundColor: colors.accent },
    onFill: { backgroundColor: colors.onFill },
}))
