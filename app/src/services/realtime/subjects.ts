import {
    type NoticeSubject,
    subjectOf,
} from "@avalado/contract/notifications/rules"
import type { Notice } from "@avalado/contract/notifications/schemas"
import { goTo } from "../../navigation/navigate"
import { queryClient } from "../api/queryClient"

// Matched by path, so that those features' schemas stay out of the first download.
const PATHS: Record<NoticeSubject, RegExp | null> = {
    appointment: /appointments|calendar|slots/,
    credential: /^\/(credentials|me\/profile|professionals\/:id)$/,
    message: null,
}

/** Reloads what a notice of this subject has made old. */
export function refreshSubject(subject: NoticeSubject): void {
    void queryClient.invalidateQueries({
        predicate: ({ queryKey }) =>
            !!PATHS[subject]?.test(String(queryKey[0])),
    })
}

export function openSubject({ kind, subjectId }: Notice): void {
    const subject = subjectOf(kind)
    if (subject === "message") goTo("ChatThread", { userId: subjectId })
    else if (subject === "credential") goTo("Verification")
    else goTo("Appointment", { appointmentId: subjectId })
}
