import { NavigationContext } from "@react-navigation/native"
import { useContext, useEffect, useEffectEvent } from "react"

/** Runs when the screen around the caller goes out of view. Outside any screen, it never does. */
export function useOnLeave(onLeave: () => void): void {
    const navigation = useContext(NavigationContext)
    const leave = useEffectEvent(onLeave)
    useEffect(
        () => navigation?.addListener("blur", () => leave()),
        [navigation],
    )
}
