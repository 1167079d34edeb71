import type { ReactElement } from "react"
import { type FlexStyle, View, type ViewProps } from "react-native"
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
        gap: SPACE[gap],
        alignItems: align,
        justifyContent: justify,
        ...(grow && { flex: 1 }),
        ...(inset && { paddingHorizontal: SPACE.side }),
    }
    return <View style={[layout, style]} {...rest} />
}
