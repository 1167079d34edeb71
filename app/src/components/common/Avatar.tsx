import { withoutTitles } from "@avalado/contract/verification/names"
import { memo, type ReactElement } from "react"
import { View } from "react-native"
import { RADIUS } from "../../config/theme/tokens"
import { createStyles } from "../../hooks/useTheme"
import { serverUrl } from "../../services/api/http"
import { AppText } from "./AppText"
import { AvatarPhoto } from "./AvatarPhoto"
import { Icon } from "./Icon"

interface AvatarProps {
    name: string | null | undefined
    /** A path on the server, or a local file. Initials show without one. */
    path?: string | null
    size?: number
}

/** Skips titles such as "Dra.", and particles such as "de". */
function initialsOf(name: string): string {
    const words = withoutTitles(name)
        .split(/\s+/)
        .filter((word) => /^\p{L}/u.test(word) && !word.endsWith("."))
    const capitalized = words.filter((word) => /^\p{Lu}/u.test(word))
    return (capitalized.length > 0 ? capitalized : words)
        .slice(0, 2)
        .map((word) => [...word][0])
        .join("")
        .toUpperCase()
}

export const Avatar = memo(function Avatar({
    name,
    path,
    size = 48,
}: AvatarProps): ReactElement {
    const styles = useStyles()
    const initials = initialsOf(name ?? "")
    const disc = { width: size, height: size }
    const letters = { fontSize: size * 0.36, lineHeight: size * 0.5 }
    return (
        <View aria-hidden style={[styles.disc, disc]}>
            {initials ? (
                <AppText
                    weight="semibold"
                    color="accentText"
                    allowFontScaling={false}
                    style={letters}
                >
                    {initials}
                </AppText>
            ) : (
                <Icon name="account" size={size * 0.6} />
            )}
            {!!path && <AvatarPhoto url={serverUrl(path)} />}
        </View>
    )
})

const useStyles = createStyles(({ colors }) => ({
    disc: {
        alignItems: "center",
        justifyContent: "center",
        overflow: "hidden",
        borderRadius: RADIUS.pill,
        backgroundColor: colors.pale,
    },
}))
