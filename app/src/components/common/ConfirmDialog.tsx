import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { ScrollView } from "react-native"
import { RADIUS, SPACE } from "../../config/theme/tokens"
import { createStyles } from "../../hooks/useTheme"
import type { Question } from "../../store/overlayStore"
import { AppText } from "./AppText"
import { Button } from "./Button"
import { DialogFrame } from "./DialogFrame"
import { Stack } from "./Stack"

interface ConfirmDialogProps {
    question: Question
    onAnswer: (isConfirmed: boolean) => void
}

/** Opened through `askToConfirm`. */
export function ConfirmDialog({
    question,
    onAnswer,
}: ConfirmDialogProps): ReactElement {
    const { t } = useTranslation()
    const styles = useStyles()
    return (
        <DialogFrame label={question.title} onDismiss={() => onAnswer(false)}>
            <ScrollView
                style={styles.scrim}
                contentContainerStyle={styles.centre}
            >
                <Stack gap="lg" style={styles.dialog}>
                    <Stack gap="sm">
                        <AppText variant="heading" align="center">
                            {question.title}
                        </AppText>
                        {!!question.message && (
                            <AppText color="muted" align="center">
                                {question.message}
                            </AppText>
                        )}
                    </Stack>
                    <Stack gap="ms">
                        <Button
                            variant="outlined"
                            label={question.cancelLabel ?? t("cancel")}
                            onPress={() => onAnswer(false)}
                        />
                        <Button
                            variant={
                                question.isDestructive ? "danger" : "filled"
                            }
                            label={question.confirmLabel}
                            onPress={() => onAnswer(true)}
                        />
                    </Stack>
                </Stack>
            </ScrollView>
        </DialogFrame>
    )
}

const useStyles = createStyles(({ colors }) => ({
    scrim: { backgroundColor: colors.scrim },
    centre: {
        flexGrow: 1,
        alignItems: "center",
        justifyContent: "center",
        padding: SPACE.lg,
    },
    dialog: {
        width: "100%",
        maxWidth: 380,
        padding: SPACE.lg,
        borderRadius: RADIUS.sheet,
        backgroundColor: colors.page,
    },
}))
