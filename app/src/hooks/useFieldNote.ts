import { useId } from "react"

interface FieldNote {
    /** For the text that draws the note. */
    noteId: string
    /** For the control. Phones read the hint, and browsers follow the id. */
    described: { accessibilityHint?: string; "aria-describedby"?: string }
}

/** Lets a screen reader hear a field's hint or error with the field. */
export function useFieldNote(note: string | undefined): FieldNote {
    const noteId = useId()
    return {
        noteId,
        described: note
            ? { accessibilityHint: note, "aria-describedby": noteId }
            : {},
    }
}
