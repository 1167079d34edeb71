import { StackActions } from "@react-navigation/native"
import { navigationRef } from "./navigate"

/** Back to the status screen, which takes a form's place when a link opened the form. */
export function leaveForVerification(): void {
    navigationRef.dispatch(StackActions.popTo("Verification"))
}
