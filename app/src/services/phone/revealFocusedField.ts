import { type HostInstance, type ScrollView, TextInput } from "react-native"

type Element = NonNullable<HostInstance["parentElement"]>
type Scroller = Element & Pick<ScrollView, "scrollTo">

// Room for the hint or the error beneath the field.
const MARGIN = 32

function scrollerOf({ parentElement: parent }: Element): Scroller | undefined {
    // Past a sheet's modal lies the screen beneath it.
    if (!parent || parent.tagName === "RN:ModalHostView") return undefined
    return "scrollTo" in parent ? (parent as Scroller) : scrollerOf(parent)
}

/** When the keyboard shrinks a form, Android scrolls to the field being typed in, and iOS does not. */
export function revealFocusedField(): void {
    const field: HostInstance | null = TextInput.State.currentlyFocusedInput()
    const scroller = field && scrollerOf(field)
    if (!field || !scroller) return
    const view = scroller.getBoundingClientRect()
    const { top, bottom } = field.getBoundingClientRect()
    // A field taller than the view keeps its first line in sight.
    const hidden = Math.min(bottom + MARGIN - view.bottom, top - view.top)
    if (hidden > 0) scroller.scrollTo({ y: scroller.scrollTop + hidden })
}
