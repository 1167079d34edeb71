import type { ReactElement } from "react"
import { useSafetyStore } from "../../../store/safetyStore"
import { SafetySheet } from "./SafetySheet"

/** One sheet for the whole app, since list rows are recycled and keep no state. */
export function ReportHost(): ReactElement | null {
    const subject = useSafetyStore((state) => state.subject)
    return subject && <SafetySheet key={subject.targetId} subject={subject} />
}
