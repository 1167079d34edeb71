import type { ReactElement } from "react"
import { RADIUS, SPACE } from "../../config/theme/tokens"
import { createStyles } from "../../hooks/useTheme"
import { Stack, type StackProps } from "./Stack"

export function Card({ style, ...rest }: StackProps): ReactElement {
    return <Stack gap="sm" style={[useStyles().card, style]} {...rest} />
}

const useStyles = createStyles(({ colors }) => ({
    card: {
        padding: SPACE.md,
        borderRadius: RADIUS.md,
        borderWidth: 1,
        borderColor: colors.hairline,
        backgroundColor: colors.card,
    },
}))
