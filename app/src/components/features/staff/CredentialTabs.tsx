import { type ReactElement, useRef } from "react"
import { useTranslation } from "react-i18next"
import { ScrollView } from "react-native"
import { TONE_INKS } from "../../../config/theme/palettes"
import { SIZE, SPACE } from "../../../config/theme/tokens"
import type { Desk } from "../../../hooks/staff/useCaseDesk"
import { createStyles } from "../../../hooks/useTheme"
import { useCredentialLook } from "../../../hooks/verification/useCredentialLook"
import { AppText } from "../../common/AppText"
import { Icon } from "../../common/Icon"
import { Row } from "../../common/Row"
import { Touchable } from "../../common/Touchable"

export function CredentialTabs({ desk }: { desk: Desk }): ReactElement {
    const { t } = useTranslation("staff")
    const styles = useStyles()
    const strip = useRef<ScrollView>(null)
    const lookOf = useCredentialLook()
    return (
        <ScrollView
            ref={strip}
            horizontal
            showsHorizontalScrollIndicator={false}
            style={styles.strip}
        >
            <Row role="tablist" aria-label={t("case.credentials")} gap="side">
                {desk.staffCase.credentials.map((credential) => {
                    const { title, status, tone, stateIcon } =
                        lookOf(credential)
                    const isSelected = credential.id === desk.selected?.id
                    return (
                        <Touchable
                            key={credential.id}
                            role="tab"
                            onLayout={({ nativeEvent }) =>
                                isSelected &&
                                strip.current?.scrollTo({
                                    x: nativeEvent.layout.x - SIZE.narrow / 3,
                                    animated: false,
                                })
                            }
                            aria-selected={isSelected}
                            aria-label={`${title}, ${status}`}
                            onPress={() => desk.select(credential.id)}
                            style={[styles.tab, isSelected && styles.selected]}
                        >
                            <Icon
                                name={stateIcon}
                                size={18}
                                color={TONE_INKS[tone]}
                            />
                            <AppText
                                variant="label"
                                weight="semibold"
                                color={isSelected ? "text" : "muted"}
                            >
                                {title}
                            </AppText>
                        </Touchable>
                    )
                })}
            </Row>
        </ScrollView>
    )
}

const useStyles = createStyles(({ colors }) => ({
    strip: { flexGrow: 0, borderBottomWidth: 1, borderColor: colors.hairline },
    tab: {
        flexDirection: "row",
        alignItems: "center",
        gap: SPACE.xs,
        minHeight: SIZE.touch,
        borderBottomWidth: 3,
        borderColor: colors.clear,
    },
    selected: { borderColor: colors.accent },
}))
