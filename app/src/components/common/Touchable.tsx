import { type ReactElement, type ReactNode, type Ref, useId } from "react"
import {
    Pressable,
    type PressableProps,
    type StyleProp,
    StyleSheet,
    type View,
    type ViewStyle,
} from "react-native"
import { type PressHandler, usePress } from "../../hooks/usePress"
import { isStrayTap } from "../../utils/isStrayTap"

export interface TouchableProps extends Omit<
    PressableProps,
    "onPress" | "style" | "children" | "disabled"
> {
    onPress?: PressHandler
    isDisabled?: boolean
    ref?: Ref<View>
    style?: StyleProp<ViewStyle>
    children?: ReactNode
}

const CHOICE_ROLES: unknown[] = ["checkbox", "radio", "switch", "tab"]

/** The base of every control: a button that dims when pressed, and acts once. */
export function Touchable({
    onPress,
    isDisabled,
    style,
    ...rest
}: TouchableProps): ReactElement {
    const { press } = usePress(onPress)
    const id = useId()

    // React Native Web gives the space bar to buttons only.
    function onKeyDown(event: KeyboardEvent): void {
        if (event.key !== " " || isDisabled) return
        event.preventDefault()
        press()
    }

    return (
        <Pressable
            role="button"
            onPress={(event) => isStrayTap(id, event) || press()}
            disabled={isDisabled}
            style={({ pressed }) => [
                style,
                pressed && styles.pressed,
                isDisabled && styles.disabled,
            ]}
            {...(CHOICE_ROLES.includes(rest.role) && { onKeyDown })}
            {...rest}
        />
    )
}

const styles = StyleSheet.create({
    pressed: { opacity: 0.6 },
    disabled: { opacity: 0.45 },
})
