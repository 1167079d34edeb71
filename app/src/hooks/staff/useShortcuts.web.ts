import { useIsFocused } from "@react-navigation/native"
import { useEffect } from "react"
import type { Shortcuts } from "./Shortcuts"

function nameOf(event: KeyboardEvent): string | undefined {
    const hasCommand = event.ctrlKey || event.metaKey
    if (hasCommand && event.key === "Enter") return "submit"
    const isTyping = (event.target as Element).matches("input, textarea")
    return hasCommand || event.altKey || isTyping
        ? undefined
        : event.key.toLowerCase()
}

/** They rest while a sheet is open or the screen is covered, and a held key acts once. */
export function useShortcuts(shortcuts: Shortcuts): void {
    const isFocused = useIsFocused()
    useEffect(() => {
        function onKeyDown(event: KeyboardEvent): void {
            if (event.repeat || document.querySelector("[aria-modal=true]"))
                return
            // Leaving a field with Escape gives the letters back to the shortcuts.
            if (event.key === "Escape") (event.target as HTMLElement).blur()
            const act = shortcuts[nameOf(event) ?? ""]
            if (!act) return
            event.preventDefault()
            event.stopPropagation()
            act()
        }
        if (!isFocused) return
        // Text fields stop their keys from bubbling.
        document.addEventListener("keydown", onKeyDown, true)
        return () => document.removeEventListener("keydown", onKeyDown, true)
    })
}
