import { AccessibilityInfo } from "react-native"
import { create } from "zustand"

export const useReducedMotion = create<boolean>(() => false)

function setIsReduced(isReduced: boolean): void {
    useReducedMotion.setState(isReduced, true)
}

void AccessibilityInfo.isReduceMotionEnabled().then(setIsReduced)
AccessibilityInfo.addEventListener("reduceMotionChanged", setIsReduced)
