import { MOST_NOTE_LENGTH } from "@avalado/contract/booking/appointments"
import type { Catalog } from "@avalado/contract/booking/services"
import { professionLabel } from "@avalado/contract/profiles/professions"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"
import { SPACE } from "../../../config/theme/tokens"
import { useBookingFlow } from "../../../hooks/booking/useBookingFlow"
import { useLanguage } from "../../../hooks/useLanguage"
import { useScrollTo } from "../../../hooks/useScrollTo"
import { AppText } from "../../common/AppText"
import { Avatar } from "../../common/Avatar"
import { InlineAlert } from "../../common/InlineAlert"
import { Row } from "../../common/Row"
import { Screen } from "../../common/Screen"
import { Section } from "../../common/Section"
import { Stack } from "../../common/Stack"
import { TextField } from "../../common/TextField"
import { VerifiedMark } from "../verification/VerifiedMark"
import { Fact } from "./Fact"
import { FormFooter } from "./FormFooter"
import { ServiceRow } from "./ServiceRow"
import { SlotChooser } from "./SlotChooser"
import { VisitFacts } from "./VisitFacts"

export function BookingForm({ catalog }: { catalog: Catalog }): ReactElement {
    const { t } = useTranslation("booking", { keyPrefix: "book" })
    const { t: profileText } = useTranslation("profiles")
    const language = useLanguage()
    const { professional, items } = catalog
    const flow = useBookingFlow(items)
    const { service, slot, form } = flow
    const summary = useScrollTo(slot?.startAt)
    const nextStep = service ? "chooseTime" : "chooseService"

    return (
        <Screen
            title={t("title")}
            scrollRef={summary.scroller}
            footer={
                <FormFooter
                    form={form}
                    label={t(slot ? "confirm" : nextStep)}
                    isDisabled={!slot}
                />
            }
        >
            <Row gap="md">
                <Avatar
                    name={professional.displayName}
                    path={professional.photoUrl}
                    size={56}
                />
                <Stack grow gap="xs">
                    <AppText variant="strong">
                        {professional.displayName}
                    </AppText>
                    <AppText variant="small" color="muted">
                        {professionLabel(professional.profession, language)}
                    </AppText>
                    <VerifiedMark state={professional.verifiedState} />
                </Stack>
            </Row>
            <Section title={t("service")}>
                <View
                    role="radiogroup"
                    aria-label={t("service")}
                    style={styles.edgeToEdge}
                >
                    {items.map((item) => (
                        <ServiceRow
                            key={item.id}
                            service={item}
                            isSelected={item === service}
                            onPress={() => flow.chooseService(item.id)}
                        />
                    ))}
                </View>
            </Section>
            {service && (
                <Section title={t("when")}>
                    <SlotChooser flow={flow} />
                </Section>
            )}
            {service && slot && (
                <Stack
                    key={slot.startAt}
                    gap="side"
                    onLayout={summary.onLayout}
                >
                    <Section title={t("summary")}>
                        <VisitFacts
                            slot={slot}
                            serviceName={service.name}
                            terms={service}
                        >
                            <Fact
                                icon="account-outline"
                                text={professional.displayName}
                            />
                        </VisitFacts>
                        {professional.verifiedState !== "verified" && (
                            <InlineAlert
                                tone="warning"
                                message={profileText("unverifiedNotice")}
                            />
                        )}
                    </Section>
                    <TextField
                        {...form.field("note")}
                        label={t("note")}
                        hint={t("noteHint")}
                        limit={MOST_NOTE_LENGTH}
                        isOptional
                        multiline
                    />
                </Stack>
            )}
        </Screen>
    )
}

const styles = StyleSheet.create({
    edgeToEdge: { marginHorizontal: -SPACE.side },
})
