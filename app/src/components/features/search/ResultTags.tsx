import { memo, type ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet } from "react-native"
import { SPACE } from "../../../config/theme/tokens"
import { Row } from "../../common/Row"
import { Tag } from "../../common/Tag"
import { KIND_ICONS } from "../verification/kindIcons"
import { VerifiedMark } from "../verification/VerifiedMark"

interface ResultTagsProps {
    isVerified: boolean
    hasIdentity: boolean
    licenses: number
    /** Undefined unless the text asked for a specialty. */
    isSpecialtyBacked: boolean | undefined
}

/** Takes plain values, which most cards share, so that a new result seldom redraws it. */
export const ResultTags = memo(function ResultTags({
    isVerified,
    hasIdentity,
    licenses,
    isSpecialtyBacked,
}: ResultTagsProps): ReactElement {
    const { t } = useTranslation("search")
    return (
        <Row wrap gap="xs" style={styles.tags}>
            <VerifiedMark state={isVerified ? "verified" : "unverified"} />
            {hasIdentity && (
                <Tag
                    tone="accent"
                    icon={KIND_ICONS.identity}
                    label={t("card.identity")}
                />
            )}
            {licenses > 0 && (
                <Tag
                    tone="accent"
                    icon={KIND_ICONS.license}
                    label={t("card.license", { count: licenses })}
                />
            )}
            {isSpecialtyBacked !== undefined && (
                <Tag
                    tone={isSpecialtyBacked ? "success" : "neutral"}
                    label={t(
                        isSpecialtyBacked ? "card.backed" : "card.notBacked",
                    )}
                />
            )}
        </Row>
    )
})

const styles = StyleSheet.create({ tags: { marginTop: SPACE.xs } })
