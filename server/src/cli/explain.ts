import { nameOfOutage, rootCauseOf } from "../platform/database/failures"

const SYSTEM_PROBLEMS: Record<string, string> = {
    EACCES: "Permission denied",
    EPERM: "Permission denied",
    EROFS: "Read-only file system",
    ENOENT: "No such file or folder",
    ENOSPC: "The disk is full",
    ENOTDIR: "Not a folder",
    EISDIR: "A folder, not a file",
    EEXIST: "A file is in the way",
}

/** One line for a failure of the disk or a service, which the operator can mend; nothing for a bug. */
export function explain(error: unknown): string | undefined {
    if (!(error instanceof Error)) return undefined
    const {
        code = "",
        path,
        message,
    }: NodeJS.ErrnoException = rootCauseOf(error)
    const problem = SYSTEM_PROBLEMS[code]
    if (problem) return path ? `${problem}: ${path}` : `${problem}.`
    const outage = nameOfOutage(error)
    return outage && `${outage}: ${message || code}.`
}
