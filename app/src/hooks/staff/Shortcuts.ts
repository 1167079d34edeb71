/** By lower-case key. `submit` is Ctrl+Enter, or Cmd+Enter. */
export type Shortcuts = Record<string, (() => void) | false | undefined>
