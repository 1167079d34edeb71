import { Image } from "expo-image"
import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import { type ImageStyle, View, type ViewStyle } from "react-native"
import { RADIUS } from "../../../config/theme/tokens"
import { useIdPhotos } from "../../../hooks/staff/useIdPhotos"
import { useShortcuts } from "../../../hooks/staff/useShortcuts"
import { useZoom } from "../../../hooks/staff/useZoom"
import { createStyles } from "../../../hooks/useTheme"
import { AppText } from "../../common/AppText"
import type { IconName } from "../../common/Icon"
import { IconButton } from "../../common/IconButton"
import { QueryState } from "../../common/QueryState"
import { Row } from "../../common/Row"
import { SegmentedControl } from "../../common/SegmentedControl"
import { Stack } from "../../common/Stack"

const CARD_RATIO = 1.58
const ZOOM_STEP = 1.6

interface PhotoViewerProps {
    urls: string[]
    /** One for each of `urls`, in order. */
    labels: string[]
}

export function PhotoViewer({ urls, labels }: PhotoViewerProps): ReactElement {
    const { t } = useTranslation("staff")
    const styles = useStyles()
    const [shown, setShown] = useState(0)
    const photo = useIdPhotos(urls)[shown]!
    const label = labels[shown]!
    const [frame, setFrame] = useState({ width: 0, height: 0 })
    const [turnsByPage, setTurnsByPage] = useState<Record<number, number>>({})
    const turns = turnsByPage[shown] ?? 0
    const { scale, x, y, zoomBy, handlers } = useZoom(frame)
    const { width, height } = frame
    const pose: ImageStyle = {
        ...(turns % 2 ? { width: height, height: width } : { width, height }),
        transform: [
            { translateX: x },
            { translateY: y },
            { scale },
            { rotate: `${turns * 90}deg` },
        ],
    }

    function show(page: number): void {
        setShown(page)
        zoomBy(0)
    }
    useShortcuts({ f: () => show((shown + 1) % urls.length) })

    const control = (
        icon: IconName,
        name: string,
        onPress: () => void,
        isDisabled = false,
    ): ReactElement => (
        <IconButton
            icon={icon}
            label={`${name}: ${label}`}
            onPress={onPress}
            isDisabled={isDisabled || !photo.data}
        />
    )
    return (
        <Stack gap="sm">
            <Row wrap gap="none" justify="space-between">
                {urls.length > 1 ? (
                    <SegmentedControl
                        label={t("photo.pages")}
                        options={urls.map((_, value) => ({
                            value,
                            label: labels[value]!,
                        }))}
                        value={shown}
                        onChange={show}
                    />
                ) : (
                    <AppText variant="label">{label}</AppText>
                )}
                <Row gap="none">
                    {control(
                        "magnify-minus-outline",
                        t("photo.zoomOut"),
                        () => zoomBy(1 / ZOOM_STEP),
                        scale === 1,
                    )}
                    {control("magnify-plus-outline", t("photo.zoomIn"), () =>
                        zoomBy(ZOOM_STEP),
                    )}
                    {control("rotate-right", t("photo.rotate"), () =>
                        setTurnsByPage({ ...turnsByPage, [shown]: turns + 1 }),
                    )}
                </Row>
            </Row>
            <View
                {...handlers}
                onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}
                style={[styles.frame, scale > 1 && styles.zoomed]}
            >
                <QueryState query={photo} isInline>
                    {(uri) => (
                        <Image
                            source={{ uri }}
                            alt={label}
                            accessible
                            accessibilityLabel={label}
                            contentFit="contain"
                            cachePolicy="none"
                            allowDownscaling={false}
                            style={[styles.photo, pose]}
                        />
                    )}
                </QueryState>
            </View>
        </Stack>
    )
}

const useStyles = createStyles(({ washes }) => ({
    frame: {
        aspectRatio: CARD_RATIO,
        alignItems: "center",
        justifyContent: "center",
        overflow: "hidden",
        borderRadius: RADIUS.md,
        backgroundColor: washes.neutral,
        userSelect: "none",
    },
    // Keeps a phone's browser from scrolling the page while the photo is dragged.
    zoomed: { touchAction: "none" } as ViewStyle,
    photo: { position: "absolute", pointerEvents: "none" },
}))
