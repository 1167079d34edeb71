import type {
    Badge,
    VerifiedState,
} from "@avalado/contract/verification/badges"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { Row } from "../../common/Row"
import { Tag } from "../../common/Tag"
import { KIND_ICONS } from "./kindIcons"
import { VerifiedMark } from "./VerifiedMark"

interface BadgeRowProps {
    badges: Badge[]
    /** Puts the verified mark first. */
    state?: VerifiedState
}

/** One small tag for each approved credential, for a card that is a button itself. */
export function BadgeRow({
    badges,
    state,
}: BadgeRowProps): ReactElement | null {
    const { t } = useTranslation("verification")
    if (!state && badges.length === 0) return null
    return (
        <Row wrap gap="xs">
            {state && <VerifiedMark state={state} />}
            {badges.map(({ kind, licenseNumber }) => (
                <Tag
                    key={licenseNumber ?? kind}
                    tone="accent"
                    icon={KIND_ICONS[kind]}
                    label={
                        licenseNumber
                            ? t("numbered", { number: licenseNumber })
                            : t("kind.identity")
                    }
                />
            ))}
        </Row>
    )
}
