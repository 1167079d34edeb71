import { profileApi } from "@avalado/contract/profiles/endpoints"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet } from "react-native"
import { AppText } from "../../components/common/AppText"
import { Button } from "../../components/common/Button"
import { QueryState } from "../../components/common/QueryState"
import { Screen } from "../../components/common/Screen"
import { Section } from "../../components/common/Section"
import { Stack } from "../../components/common/Stack"
import { AvailabilitySection } from "../../components/features/booking/AvailabilitySection"
import { BookButton } from "../../components/features/booking/BookButton"
import { ReviewsSection } from "../../components/features/booking/ReviewsSection"
import { ServicesSection } from "../../components/features/booking/ServicesSection"
import { PostsSection } from "../../components/features/posts/PostsSection"
import { ProfileSummary } from "../../components/features/profiles/ProfileSummary"
import { TrainingSection } from "../../components/features/profiles/TrainingSection"
import { UnverifiedNotice } from "../../components/features/profiles/UnverifiedNotice"
import { BadgesSection } from "../../components/features/verification/BadgesSection"
import { SpecialtyList } from "../../components/features/verification/SpecialtyList"
import { SPACE } from "../../config/theme/tokens"
import { useApiQuery } from "../../hooks/useApiQuery"
import { useUser } from "../../hooks/useUser"
import { goTo, useParams } from "../../navigation/navigate"

export function ProfileScreen(): ReactElement {
    const { t } = useTranslation("profiles")
    const { userId } = useParams<"Profile">()
    const isOwn = useUser().id === userId
    const query = useApiQuery(
        profileApi.read,
        { params: { id: userId } },
        { persist: true },
    )
    const profile = query.data

    if (!profile) {
        return (
            <Screen title={t("title")}>
                <QueryState query={query}>{() => null}</QueryState>
            </Screen>
        )
    }

    const slot = { profile, isOwn }
    return (
        <Screen
            title={profile.displayName}
            isHeaderless
            isFlush
            footer={
                isOwn ? (
                    <Button
                        label={t("edit")}
                        icon="pencil-outline"
                        onPress={() => goTo("ProfileEdit")}
                    />
                ) : (
                    <BookButton {...slot} />
                )
            }
        >
            <ProfileSummary {...slot} />
            <Stack inset gap="lg" style={styles.sections}>
                <UnverifiedNotice {...slot} />
                <BadgesSection {...slot} />
                {!!profile.bio && (
                    <Section title={t("about")}>
                        <AppText>{profile.bio}</AppText>
                    </Section>
                )}
                <SpecialtyList {...slot} />
                <TrainingSection {...slot} />
                <ServicesSection {...slot} />
                <AvailabilitySection {...slot} />
                <PostsSection {...slot} />
                <ReviewsSection {...slot} />
            </Stack>
        </Screen>
    )
}

const styles = StyleSheet.create({ sections: { paddingTop: SPACE.lg } })
