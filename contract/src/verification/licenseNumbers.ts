import { foldText } from "../core/text"

/** The same for every spelling of one number: spaces, dots, hyphens, case and leading zeros are dropped. */
export function licenseKeyOf(typed: string): string {
    return foldText(typed)
        .replaceAll(" ", "")
        .toUpperCase()
        .replace(/^([A-Z]*)0+(?=\d)/, "$1")
}
