import { professionLabel } from "@avalado/contract/profiles/professions"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet } from "react-native"
import { SPACE } from "../../../config/theme/tokens"
import { useLanguage } from "../../../hooks/useLanguage"
import { goTo } from "../../../navigation/navigate"
import { copyLink } from "../../../services/profiles/copyLink"
import { shareLink } from "../../../services/profiles/shareLink"
import { Button } from "../../common/Button"
import { IconButton } from "../../common/IconButton"
import { ProfileHead } from "../../common/ProfileHead"
import { RatingStars } from "../../common/RatingStars"
import { Row } from "../../common/Row"
import { FollowButton } from "../posts/FollowButton"
import { SafetyActions } from "../safety/SafetyActions"
import { VerifiedMark } from "../verification/VerifiedMark"
import type { ProfileSlotProps } from "./ProfileSlotProps"

export function ProfileSummary(props: ProfileSlotProps): ReactElement {
    const { t } = useTranslation("profiles")
    const language = useLanguage()
    const { profile, isOwn } = props
    const { userId, displayName, shareUrl } = profile
    return (
        <ProfileHead
            name={displayName}
            subtitle={`${professionLabel(profile.profession, language)} · ${profile.cityName}`}
            photoPath={profile.photoUrl}
            actions={
                <>
                    <IconButton
                        variant="disc"
                        icon="link-variant"
                        label={t("copyLink")}
                        onPress={() => copyLink(shareUrl)}
                    />
                    <IconButton
                        variant="disc"
                        icon="share-variant-outline"
                        label={t("share")}
                        onPress={() => shareLink(displayName, shareUrl)}
                    />
                    <SafetyActions
                        userId={userId}
                        displayName={displayName}
                        variant="disc"
                    />
                </>
            }
        >
            <Row justify="center" style={styles.line}>
                <VerifiedMark state={profile.verifiedState} />
                {profile.ratingCount > 0 && (
                    <RatingStars
                        value={profile.ratingAvg}
                        count={profile.ratingCount}
                        isCompact
                    />
                )}
            </Row>
            {!isOwn && (
                <Row justify="center" style={styles.line}>
                    <Button
                        variant="outlined"
                        isCompact
                        icon="message-outline"
                        label={t("message")}
                        onPress={() => goTo("ChatThread", { userId })}
                    />
                    <FollowButton {...props} />
                </Row>
            )}
        </ProfileHead>
    )
}

const styles = StyleSheet.create({
    line: { flexWrap: "wrap", marginTop: SPACE.sm },
})
