import { useEffect, useState } from "react"
import {
    forgetFile,
    keepFile,
    readKeptFile,
} from "../../services/media/keptFiles"
import type { PickedFile } from "../../services/media/PickedFile"

export interface KeptFile {
    file: PickedFile | null
    isLoading: boolean
    keep: (file: PickedFile) => Promise<void>
    /** Call it once the draft is submitted or discarded. */
    forget: () => Promise<void>
}

/** A draft's file, which outlasts a restart and is erased at sign-out. */
export function useKeptFile(slot: string): KeptFile {
    const [files, setFiles] = useState<Record<string, PickedFile | null>>({})
    const isLoading = !(slot in files)

    useEffect(() => {
        if (!isLoading) return
        // A file picked in the meantime wins.
        void readKeptFile(slot).then((file) =>
            setFiles((known) => ({ [slot]: file, ...known })),
        )
    }, [slot, isLoading])

    function show(file: PickedFile | null): void {
        setFiles((known) => ({ ...known, [slot]: file }))
    }

    return {
        file: files[slot] ?? null,
        isLoading,
        keep: async (file) => show(await keepFile(slot, file)),
        forget() {
            show(null)
            return forgetFile(slot)
        },
    }
}
