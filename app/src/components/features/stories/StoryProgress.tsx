import type { Story } from "@avalado/contract/posts/schemas"
import {
    type ReactElement,
    useEffect,
    useEffectEvent,
    useRef,
    useState,
} from "react"
import { useTranslation } from "react-i18next"
import { Animated, Easing, Platform, View } from "react-native"
import { RADIUS } from "../../../config/theme/tokens"
import { createStyles } from "../../../hooks/useTheme"
import { Row } from "../../common/Row"

const LEAST_MS = 6000
const READING_MS_PER_LETTER = 70

function lengthOf({ durationMs, text, caption }: Story): number {
    const letters = (text?.length ?? 0) + (caption?.length ?? 0)
    return durationMs ?? Math.max(LEAST_MS, letters * READING_MS_PER_LETTER)
}

interface StoryProgressProps {
    story: Story
    /** All of this author's. */
    siblings: Story[]
    isRunning: boolean
    onEnd?: () => void
}

/** A bar for each of the author's stories. It starts anew when its `key` changes. */
export function StoryProgress({
    story,
    siblings,
    isRunning,
    onEnd,
}: StoryProgressProps): ReactElement {
    const { t } = useTranslation("posts")
    const styles = useStyles()
    const [share] = useState(() => new Animated.Value(0))
    const spentMs = useRef(0)
    const position = siblings.indexOf(story)
    const lengthMs = lengthOf(story)
    const finish = useEffectEvent(() => onEnd?.())

    useEffect(() => {
        if (!isRunning) return
        const startedAt = Date.now()
        const duration = Math.max(0, lengthMs - spentMs.current)
        const filling = Animated.timing(share, {
            toValue: 1,
            duration,
            easing: Easing.linear,
            useNativeDriver: Platform.OS !== "web",
        })
        filling.start(({ finished }) => finished && finish())
        return () => {
            filling.stop()
            spentMs.current += Date.now() - startedAt
        }
    }, [isRunning, lengthMs, share])

    const growing = { transform: [{ scaleX: share }] }
    return (
        <Row
            gap="xs"
            accessible
            role="img"
            aria-label={t("stories.position", {
                number: position + 1,
                total: siblings.length,
            })}
        >
            {siblings.map(({ id }, at) => (
                <View key={id} style={styles.track}>
                    {at <= position && (
                        <Animated.View
                            style={[styles.done, at === position && growing]}
                        />
                    )}
                </View>
            ))}
        </Row>
    )
}

const useStyles = createStyles(({ colors }) => ({
    track: {
        flex: 1,
        height: 3,
        overflow: "hidden",
        borderRadius: RADIUS.pill,
        backgroundColor: colors.outline,
    },
    done: { flex: 1, transformOrigin: "left", backgroundColor: colors.onFill },
}))
