import { thumbnailOf } from "@avalado/contract/media/urls"
import { professionLabel } from "@avalado/contract/profiles/professions"
import type { CaseSummary } from "@avalado/contract/verification/cases"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { useFormat } from "../../../hooks/useFormat"
import { useLanguage } from "../../../hooks/useLanguage"
import { useIsCramped } from "../../../hooks/useTextRoom"
import { useUser } from "../../../hooks/useUser"
import { goTo } from "../../../navigation/navigate"
import { AppText } from "../../common/AppText"
import { Avatar } from "../../common/Avatar"
import { ListRow } from "../../common/ListRow"
import { Row } from "../../common/Row"
import { Tag } from "../../common/Tag"
import { KIND_ICONS } from "../verification/kindIcons"
import { formatWaitSince } from "./waiting"

export function CaseRow({ summary }: { summary: CaseSummary }): ReactElement {
    const { t } = useTranslation(["staff", "verification"])
    const language = useLanguage()
    const format = useFormat()
    const me = useUser()
    const isCramped = useIsCramped()
    const {
        professionalId,
        displayName,
        waitingSince,
        verifiedState,
        pendingLicenses,
        postponedUntil,
        claim,
    } = summary
    return (
        <ListRow
            title={displayName}
            subtitle={professionLabel(summary.profession, language)}
            leading={
                !isCramped && (
                    <Avatar
                        name={displayName}
                        path={summary.photoUrl && thumbnailOf(summary.photoUrl)}
                    />
                )
            }
            trailing={
                waitingSince && (
                    <AppText variant="label" color="muted">
                        {formatWaitSince(waitingSince)}
                    </AppText>
                )
            }
            onPress={() => goTo("StaffCase", { professionalId })}
        >
            <Row wrap gap="xs">
                {summary.hasPendingIdentity && (
                    <Tag
                        tone="accent"
                        icon={KIND_ICONS.identity}
                        label={t("verification:kind.identity")}
                    />
                )}
                {pendingLicenses > 0 && (
                    <Tag
                        tone="accent"
                        icon={KIND_ICONS.license}
                        label={t("queue.licenses", { count: pendingLicenses })}
                    />
                )}
                {(!waitingSince || verifiedState === "verified") && (
                    <Tag
                        tone={
                            verifiedState === "verified" ? "success" : "neutral"
                        }
                        label={t(`state.${verifiedState}`)}
                    />
                )}
                {summary.lacksIdentity && (
                    <Tag label={t("queue.lacksIdentity")} />
                )}
                {postponedUntil && (
                    <Tag
                        icon="timer-sand"
                        label={t("queue.postponedUntil", {
                            time: format.time(postponedUntil),
                        })}
                    />
                )}
                {claim && (
                    <Tag
                        tone="warning"
                        icon="lock-outline"
                        label={
                            claim.reviewerId === me.id
                                ? t("queue.heldByYou")
                                : t("queue.heldBy", {
                                      name: claim.reviewerName,
                                  })
                        }
                    />
                )}
            </Row>
        </ListRow>
    )
}
