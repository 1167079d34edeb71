import { useState } from "react"
import { describeError } from "../../services/api/ApiError"
import type { PickedFile } from "../../services/media/PickedFile"
import {
    isAllowed,
    isStorageDenied,
    pickFile,
    type PickRequest,
    type PickSource,
} from "../../services/media/pickFile"

export type PickProblem = { denied: PickSource } | { message: string }

export interface Picker {
    /** Never rejects: null when the person backs out or `problem` is set. Call it straight from a press. */
    pick: (request: PickRequest) => Promise<PickedFile | null>
    /** For `PickerNotice`. */
    problem: PickProblem | null
    clearProblem: () => void
}

export function usePicker(): Picker {
    const [problem, setProblem] = useState<PickProblem | null>(null)

    async function pick(request: PickRequest): Promise<PickedFile | null> {
        const { kind, source = "library" } = request
        setProblem(null)
        try {
            if (kind === "pdf" || (await isAllowed(source)))
                return await pickFile(request)
            setProblem({ denied: source })
        } catch (error) {
            setProblem(
                isStorageDenied(error)
                    ? { denied: "library" }
                    : { message: describeError(error) },
            )
        }
        return null
    }

    return { pick, problem, clearProblem: () => setProblem(null) }
}
