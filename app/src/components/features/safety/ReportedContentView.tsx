import type { ReportedContent } from "@avalado/contract/moderation/schemas"
import { Image } from "expo-image"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { Linking, StyleSheet } from "react-native"
import { serverUrl } from "../../../services/api/http"
import { AppText } from "../../common/AppText"
import { Button } from "../../common/Button"
import { Card } from "../../common/Card"
import { RatingStars } from "../../common/RatingStars"

export function ReportedContentView({
    content,
}: {
    content: ReportedContent | null
}): ReactElement {
    const { t } = useTranslation("safety")
    if (!content) {
        return (
            <AppText variant="small" color="muted">
                {t("noContent")}
            </AppText>
        )
    }
    const { text, media, stars } = content
    return (
        <Card>
            {stars !== null && <RatingStars value={stars} />}
            {media?.type === "image" && (
                <Image
                    source={serverUrl(media.url)}
                    accessible
                    accessibilityLabel={t("reportedImage")}
                    contentFit="contain"
                    cachePolicy="memory"
                    style={styles.picture}
                />
            )}
            {media && media.type !== "image" && (
                <Button
                    variant="link"
                    icon="open-in-new"
                    label={t(`open.${media.type}`)}
                    onPress={() => Linking.openURL(serverUrl(media.url))}
                />
            )}
            {!!text && <AppText variant="small">{text}</AppText>}
        </Card>
    )
}

const styles = StyleSheet.create({ picture: { height: 200 } })
