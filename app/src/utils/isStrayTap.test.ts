import type { GestureResponderEvent } from "react-native"
import { isStrayTap } from "./isStrayTap"

test.each([
    ["another control, at once, in the same spot", "confirm", 120, 3, true],
    ["the same control again", "cancel", 120, 0, false],
    ["a neighbour", "confirm", 120, 44, false],
    ["another control, after a look", "confirm", 600, 0, false],
])("%s", (_, control, later, pageX, isStray) => {
    const tapAt = (x: number) =>
        ({ nativeEvent: { pageX: x, pageY: 0 } }) as GestureResponderEvent
    const clock = jest.spyOn(Date, "now").mockReturnValue(1000)
    isStrayTap("cancel", tapAt(0))
    clock.mockReturnValue(1000 + later)
    expect(isStrayTap(control, tapAt(pageX))).toBe(isStray)
    clock.mockRestore()
})
