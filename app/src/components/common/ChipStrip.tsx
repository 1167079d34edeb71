import type { ReactElement, ReactNode } from "react"
import { ScrollView, StyleSheet } from "react-native"
import { SPACE } from "../../config/theme/tokens"
import { useIsWide } from "../../hooks/useIsWide"
import { ChipRow } from "./ChipRow"

interface ChipStripProps {
    /** Read aloud, not drawn. */
    label: string
    children: ReactNode
}

/** One line of chips that scrolls through the screen's margins. On a desk, where a mouse cannot swipe, it wraps. */
export function ChipStrip({ label, children }: ChipStripProps): ReactElement {
    if (useIsWide())
        return (
            <ChipRow role="group" aria-label={label}>
                {children}
            </ChipRow>
        )
    return (
        <ScrollView
            horizontal
            role="group"
            aria-label={label}
            keyboardShouldPersistTaps="handled"
            showsHorizontalScrollIndicator={false}
            style={styles.strip}
            contentContainerStyle={styles.chips}
        >
            {children}
        </ScrollView>
    )
}

const styles = StyleSheet.create({
    strip: { marginHorizontal: -SPACE.side },
    chips: {
        alignItems: "center",
        gap: SPACE.sm,
        paddingHorizontal: SPACE.side,
    },
})
