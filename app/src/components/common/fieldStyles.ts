import { RADIUS, SIZE, SPACE, TYPE } from "../../config/theme/tokens"
import { createStyles } from "../../hooks/useTheme"

export const useFieldStyles = createStyles(({ colors }) => ({
    box: {
        flexDirection: "row",
        alignItems: "center",
        minHeight: SIZE.field,
        borderRadius: RADIUS.md,
        borderWidth: 1,
        borderColor: colors.outline,
        backgroundColor: colors.field,
    },
    focused: {
        borderColor: colors.accent,
        outlineStyle: "solid",
        outlineWidth: 1,
        outlineColor: colors.accent,
    },
    invalid: { borderColor: colors.danger, outlineColor: colors.danger },
    disabled: { opacity: 0.6 },
    // A line height would push one-line text off centre on iOS.
    input: {
        flex: 1,
        minWidth: 0,
        alignSelf: "stretch",
        paddingHorizontal: SPACE.md,
        paddingVertical: SPACE.sm,
        color: colors.text,
        fontFamily: TYPE.body.fontFamily,
        fontSize: TYPE.body.fontSize,
        outlineStyle: "solid",
        outlineWidth: 0,
    },
    multiline: {
        minHeight: 112,
        paddingTop: SPACE.ms,
        paddingBottom: SPACE.ms,
        lineHeight: TYPE.body.lineHeight,
        textAlignVertical: "top",
    },
    padded: {
        gap: SPACE.sm,
        paddingHorizontal: SPACE.md,
        paddingVertical: SPACE.sm,
    },
}))
