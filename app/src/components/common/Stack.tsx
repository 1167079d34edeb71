import type { ReactElement } from "react"
import { type FlexStyle, StyleSheet, View, type ViewProps } from "react-native"
import { SPACE, type SpaceName } from "../../config/theme/tokens"

export interface StackProps extends ViewProps {
    gap?: SpaceName
    align?: FlexStyle["alignItems"]
    justify?: FlexStyle["justifyContent"]
    /** Takes the room that its siblings leave. */
    grow?: boolean
    /** Adds the screen's side margins. */
    inset?: boolean
}

// In a browser, an inline gap would overrule a style sheet's rowGap or columnGap.
const GAPS = StyleSheet.create(
    Object.fromEntries(
        Object.entries(SPACE).map(([name, gap]) => [name, { gap }]),
    ),
)

export function Stack({
    gap = "md",
    align,
    justify,
    grow,
    inset,
    style,
    ...rest
}: StackProps): ReactElement {
    const layout = {
        alignItems: align,
        justifyContent: justify,
        ...(grow && { flex: 1 }),
        ...(inset && { paddingHorizontal: SPACE.side }),
    }
    return <View style={[GAPS[gap], layout, style]} {...rest} />
}
