import { MOST_RULES, readTime } from "@avalado/contract/booking/availability"
import { weekdayOf } from "@avalado/contract/booking/dates"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet } from "react-native"
import { SPACE, TYPE } from "../../../config/theme/tokens"
import { useFormat } from "../../../hooks/useFormat"
import { useIsCramped } from "../../../hooks/useTextRoom"
import { capitalize } from "../../../utils/format"
import { AppText } from "../../common/AppText"
import { Divider } from "../../common/Divider"
import { IconButton } from "../../common/IconButton"
import { Row } from "../../common/Row"
import { Stack } from "../../common/Stack"
import { TextField } from "../../common/TextField"
import { type HoursForm, suggestHours } from "./hoursForm"

interface WeekdayHoursProps {
    form: HoursForm
    /** Any date that falls on the weekday. */
    date: string
}

const EDGES = [
    ["start", "from"],
    ["end", "to"],
] as const

export function WeekdayHours({ form, date }: WeekdayHoursProps): ReactElement {
    const { t } = useTranslation("booking", { keyPrefix: "hours" })
    const name = useFormat().date(date, "weekday")
    const weekday = weekdayOf(date)
    const isCramped = useIsCramped()
    const { value: rules, onChange: setRules } = form.field("rules")
    const indexes = rules.flatMap((rule, index) =>
        rule.weekday === weekday ? [index] : [],
    )

    function renderWindow(index: number, position: number): ReactElement {
        const names = { day: name, number: position + 1 }
        return (
            <Row key={position} align="flex-start">
                <Row grow wrap align="flex-start">
                    {EDGES.map(([edge, label]) => {
                        const field = form.field(`rules.${index}.${edge}`)
                        return (
                            <Stack
                                key={edge}
                                style={isCramped ? styles.whole : styles.half}
                            >
                                <TextField
                                    {...field}
                                    label={t(label)}
                                    aria-label={capitalize(
                                        t(`${label}Of`, names),
                                    )}
                                    inputMode="decimal"
                                    selectTextOnFocus
                                    onBlur={() =>
                                        field.onChange(
                                            readTime(field.value) ??
                                                field.value,
                                        )
                                    }
                                />
                            </Stack>
                        )
                    })}
                </Row>
                <IconButton
                    icon="close"
                    color="muted"
                    label={t("remove", names)}
                    style={styles.besideField}
                    onPress={() =>
                        setRules(rules.filter((_, other) => other !== index))
                    }
                />
            </Row>
        )
    }

    return (
        <Stack gap="sm">
            <Divider />
            <Row>
                <Row grow wrap justify="space-between">
                    <AppText variant="strong">{capitalize(name)}</AppText>
                    {indexes.length === 0 && (
                        <AppText variant="small" color="muted">
                            {t("closed")}
                        </AppText>
                    )}
                </Row>
                <IconButton
                    icon="plus"
                    variant="pale"
                    label={t("add", { day: name })}
                    isDisabled={indexes.length >= MOST_RULES / 7}
                    onPress={() =>
                        setRules([...rules, ...suggestHours(rules, weekday)])
                    }
                />
            </Row>
            {indexes.map(renderWindow)}
        </Stack>
    )
}

const styles = StyleSheet.create({
    whole: { width: "100%" },
    half: { flex: 1, minWidth: 0 },
    besideField: { marginTop: TYPE.label.lineHeight + SPACE.sm },
})
