import type { ReactElement } from "react"
import { StyleSheet, View, type ViewProps } from "react-native"
import { SPACE, type SpaceName } from "../../config/theme/tokens"
import { styleEach, styleEachOf } from "../../utils/styleEach"

export interface StackProps extends ViewProps {
    gap?: SpaceName
    align?: keyof typeof ALIGNMENTS
    justify?: keyof typeof JUSTIFICATIONS
    /** Takes the room that its siblings leave. */
    grow?: boolean
    /** Adds the screen's side margins. */
    inset?: boolean
}

export function Stack({
    gap = "md",
    align,
    justify,
    grow,
    inset,
    style,
    ...rest
}: StackProps): ReactElement {
    return (
        <View
            style={[
                GAPS[gap],
                align && ALIGNMENTS[align],
                justify && JUSTIFICATIONS[justify],
                grow && styles.grow,
                inset && styles.inset,
                style,
            ]}
            {...rest}
        />
    )
}

const GAPS = styleEach(SPACE, (gap) => ({ gap }))
const ALIGNMENTS = styleEachOf(
    ["flex-start", "center", "flex-end", "stretch", "baseline"],
    (alignItems) => ({ alignItems }),
)
const JUSTIFICATIONS = styleEachOf(
    ["flex-start", "center", "flex-end", "space-between", "space-around"],
    (justifyContent) => ({ justifyContent }),
)
const styles = StyleSheet.create({
    grow: { flex: 1 },
    inset: { paddingHorizontal: SPACE.side },
})
