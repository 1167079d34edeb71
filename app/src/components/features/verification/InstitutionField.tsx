import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import type { FieldProps } from "../../common/FieldFrame"
import { Icon } from "../../common/Icon"
import { ListRow } from "../../common/ListRow"
import { TextField } from "../../common/TextField"
import { suggestInstitutions } from "./institutions"

export function InstitutionField(props: FieldProps<string>): ReactElement {
    const { t } = useTranslation("verification")
    return (
        <View>
            <TextField
                {...props}
                placeholder={t("license.institutionExample")}
                autoCapitalize="words"
                autoCorrect={false}
            />
            {suggestInstitutions(props.value).map((name) => (
                <ListRow
                    key={name}
                    title={name}
                    leading={<Icon name="school-outline" />}
                    onPress={() => props.onChange(name)}
                />
            ))}
        </View>
    )
}
