import { Keyboard, Platform } from "react-native"
import { onSignOut } from "../../store/sessionStore"
import { eraseCaches } from "./eraseCaches"
import { revealFocusedField } from "./revealFocusedField"

export function startPhone(): void {
    onSignOut(eraseCaches)
    if (Platform.OS === "ios")
        Keyboard.addListener("keyboardDidShow", revealFocusedField)
}
