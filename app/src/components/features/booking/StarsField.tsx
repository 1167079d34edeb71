import { STARS } from "@avalado/contract/reviews/schemas"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { SIZE } from "../../../config/theme/tokens"
import { FieldFrame, type FieldProps } from "../../common/FieldFrame"
import { Icon } from "../../common/Icon"
import { Row } from "../../common/Row"
import { Touchable } from "../../common/Touchable"

export function StarsField({
    value,
    onChange,
    label,
    error,
}: FieldProps<number>): ReactElement {
    const { t } = useTranslation("booking")
    return (
        <FieldFrame label={label} error={error}>
            <Row gap="xs" role="radiogroup" aria-label={label}>
                {STARS.map((count) => (
                    <Touchable
                        key={count}
                        role="radio"
                        aria-checked={count === value}
                        aria-label={t("reviews.star", { count })}
                        onPress={() => onChange(count)}
                    >
                        <Icon
                            name={count <= value ? "star" : "star-outline"}
                            size={SIZE.touch}
                            color={count <= value ? "star" : "outline"}
                        />
                    </Touchable>
                ))}
            </Row>
        </FieldFrame>
    )
}
