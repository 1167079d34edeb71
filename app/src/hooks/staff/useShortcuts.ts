import type { Shortcuts } from "./Shortcuts"

/** Phones have no keys to listen to. */
export const useShortcuts: (shortcuts: Shortcuts) => void = () => undefined
