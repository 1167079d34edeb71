import type { ReviewedCredential } from "@avalado/contract/verification/cases"
import type { RejectReason } from "@avalado/contract/verification/rules"
import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet } from "react-native"
import { SPACE } from "../../../config/theme/tokens"
import type { Desk } from "../../../hooks/staff/useCaseDesk"
import { useShortcuts } from "../../../hooks/staff/useShortcuts"
import { useIsWide } from "../../../hooks/useIsWide"
import { usePress } from "../../../hooks/usePress"
import { AppText } from "../../common/AppText"
import { Button } from "../../common/Button"
import { InlineAlert } from "../../common/InlineAlert"
import { Row } from "../../common/Row"
import { Stack } from "../../common/Stack"
import { RejectSheet } from "./RejectSheet"
import { ShortcutLegend, type ShortcutName } from "./ShortcutLegend"

interface DecisionBarProps {
    desk: Desk
    credential: ReviewedCredential
    /** Absent for a credential that can only be revoked. */
    approval?: {
        onPress: () => Promise<void>
        /** Why it cannot be approved. */
        obstacle?: string
        error?: string
    }
    likelyReason?: RejectReason
    shortcuts?: ShortcutName[]
}

export function DecisionBar({
    desk,
    credential,
    approval,
    likelyReason,
    shortcuts = [],
}: DecisionBarProps): ReactElement {
    const { t } = useTranslation("staff")
    const isWide = useIsWide()
    const [isRejecting, setIsRejecting] = useState(false)
    const approve = usePress(approval?.onPress)
    // Revoke takes Approve's place while the next case loads, under the same finger.
    const mayReject = !desk.lock && !desk.isDeciding
    const verb = approval ? "reject" : "revoke"
    const mayApprove =
        mayReject &&
        !!approval &&
        !approval.obstacle &&
        !desk.staffCase.isSuspended
    const reject = (): void => setIsRejecting(true)
    useShortcuts({
        r: mayReject && reject,
        submit: mayApprove && approve.press,
    })

    return (
        <Row gap="xl">
            {isWide && <ShortcutLegend names={[...shortcuts, verb, "next"]} />}
            <Stack grow gap="sm">
                <InlineAlert tone="danger" message={approval?.error} />
                {mayReject && approval?.obstacle && (
                    <AppText
                        variant="small"
                        color="muted"
                        align="center"
                        aria-live="polite"
                    >
                        {approval.obstacle}
                    </AppText>
                )}
                <Row wrap>
                    <Button
                        variant="dangerOutlined"
                        label={t(`decision.${verb}.label`)}
                        isDisabled={!mayReject}
                        onPress={reject}
                        style={styles.button}
                    />
                    {approval && (
                        <Button
                            label={t(`${credential.kind}.approve`)}
                            isDisabled={!mayApprove}
                            isLoading={approve.isBusy}
                            onPress={approve.press}
                            style={styles.button}
                        />
                    )}
                </Row>
            </Stack>
            {isRejecting && (
                <RejectSheet
                    desk={desk}
                    credential={credential}
                    likelyReason={likelyReason}
                    onClose={() => setIsRejecting(false)}
                />
            )}
        </Row>
    )
}

const styles = StyleSheet.create({
    button: { flexGrow: 1, paddingHorizontal: SPACE.ms },
})
