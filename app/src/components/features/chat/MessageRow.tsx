import { isToday } from "date-fns/isToday"
import { isYesterday } from "date-fns/isYesterday"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet } from "react-native"
import { SPACE } from "../../../config/theme/tokens"
import type { Bubble } from "../../../hooks/chat/useThread"
import { useFormat } from "../../../hooks/useFormat"
import { discardMessage, requeueMessage } from "../../../store/chatQueueStore"
import { AppText } from "../../common/AppText"
import { Button } from "../../common/Button"
import { Row } from "../../common/Row"
import { Stack } from "../../common/Stack"
import { MessageBubble } from "./MessageBubble"

/** A bubble, with its day above it and a refusal beneath it. */
export function MessageRow({ bubble }: { bubble: Bubble }): ReactElement {
    const { t } = useTranslation(["chat", "common"])
    const format = useFormat()
    const { stored, unsent, state, isFirstOfDay } = bubble

    function nameDay(instant: string): string {
        if (isToday(instant)) return t("thread.today")
        return isYesterday(instant)
            ? t("thread.yesterday")
            : format.date(instant, "long")
    }

    return (
        <Stack
            gap="xs"
            align={state ? "flex-end" : "flex-start"}
            style={styles.row}
        >
            {stored && isFirstOfDay && (
                <AppText variant="caption" color="muted" style={styles.day}>
                    {nameDay(stored.createdAt)}
                </AppText>
            )}
            <MessageBubble bubble={bubble} />
            {!!unsent?.refusal && (
                <>
                    <AppText
                        role="alert"
                        variant="small"
                        color="danger"
                        align="right"
                    >
                        {unsent.refusal}
                    </AppText>
                    <Row gap="lg" wrap justify="flex-end">
                        <Button
                            variant="dangerLink"
                            label={t("common:delete")}
                            onPress={() => discardMessage(unsent)}
                        />
                        <Button
                            variant="link"
                            label={t("common:retry")}
                            onPress={() => requeueMessage(unsent)}
                        />
                    </Row>
                </>
            )}
        </Stack>
    )
}

const styles = StyleSheet.create({
    row: { paddingVertical: SPACE.xs },
    day: { alignSelf: "center", paddingVertical: SPACE.sm },
})
