import { CREDENTIAL_KINDS } from "@avalado/contract/verification/badges"
import { CASE_STATES } from "@avalado/contract/verification/cases"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { useQueueFilters } from "../../../hooks/staff/useQueueFilters"
import { Button } from "../../common/Button"
import { Chip } from "../../common/Chip"
import { ChipRow } from "../../common/ChipRow"
import { FieldFrame } from "../../common/FieldFrame"
import { Sheet } from "../../common/Sheet"
import { SwitchField } from "../../common/SwitchField"
import { ProfessionField } from "../profiles/ProfessionField"

export function QueueFilterSheet({
    onClose,
}: {
    onClose: () => void
}): ReactElement {
    const { t } = useTranslation(["staff", "verification", "common"])
    const { filters, change, clear } = useQueueFilters()
    const toggle = (
        name: "state" | "kind",
        value: string,
        label: string,
    ): ReactElement => (
        <Chip
            key={value}
            label={label}
            isSelected={filters[name] === value}
            onPress={() =>
                change({ [name]: filters[name] === value ? undefined : value })
            }
        />
    )
    return (
        <Sheet
            title={t("common:filters")}
            isOpen
            onClose={onClose}
            footer={
                <>
                    <Button
                        variant="outlined"
                        label={t("common:clearFilters")}
                        onPress={clear}
                    />
                    <Button label={t("queue.show")} onPress={onClose} />
                </>
            }
        >
            <FieldFrame label={t("queue.state")}>
                <ChipRow>
                    {CASE_STATES.map((state) =>
                        toggle("state", state, t(`state.${state}`)),
                    )}
                </ChipRow>
            </FieldFrame>
            <FieldFrame label={t("queue.kind")}>
                <ChipRow>
                    {CREDENTIAL_KINDS.map((kind) =>
                        toggle("kind", kind, t(`verification:kind.${kind}`)),
                    )}
                </ChipRow>
            </FieldFrame>
            <ProfessionField
                label={t("verification:license.profession")}
                noneLabel={t("queue.anyProfession")}
                value={filters.profession ?? ""}
                onChange={(id) => change({ profession: id || undefined })}
            />
            <SwitchField
                label={t("queue.mine")}
                hint={t("queue.mineHint")}
                value={!!filters.mine}
                onChange={(mine) => change({ mine })}
            />
        </Sheet>
    )
}
