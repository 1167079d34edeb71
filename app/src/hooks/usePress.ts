import { useRef, useState } from "react"
import { showError } from "../store/overlayStore"

export type PressHandler = () => unknown

/** While a handler's promise is pending, further presses do nothing. Its failure is shown. */
export function usePress(onPress: PressHandler | undefined): {
    press: () => void
    isBusy: boolean
} {
    const isRunning = useRef(false)
    const [isBusy, setIsBusy] = useState(false)

    function press(): void {
        if (isRunning.current) return
        const result = onPress?.()
        if (!(result instanceof Promise)) return
        isRunning.current = true
        setIsBusy(true)
        void result.catch(showError).finally(() => {
            isRunning.current = false
            setIsBusy(false)
        })
    }

    return { press, isBusy }
}
