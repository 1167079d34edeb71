import { STYLES_PATH } from "../../site/styles"
import { ACCOUNT_SAMPLES } from "./accountSamples"
import { ACTIVITY_SAMPLES } from "./activitySamples"
import { DIRECTORY_SAMPLES } from "./directorySamples"
import type { Row } from "./expected"
import type { Sample, Samples } from "./sample"

/** A valid request for each row of the table. */
export const SAMPLES: Samples = {
    ...ACCOUNT_SAMPLES,
    ...DIRECTORY_SAMPLES,
    ...ACTIVITY_SAMPLES,
}

/** The route as the server lists it. */
export const patternOf = ({ path }: Row) =>
    path.replace("/site/HASH.css", STYLES_PATH)

/** The path and query, with the sample's values written by `encode`. */
export function addressOf(
    row: Row,
    { params = {}, query = {} }: Sample,
    encode: (value: string) => string = encodeURIComponent,
) {
    const path = patternOf(row).replace(/:(\w+)|\*/g, (star, name) =>
        encode(params[name ?? star]!),
    )
    const pairs = Object.entries(query).map(
        ([name, value]) => `${name}=${encode(value)}`,
    )
    return pairs.length > 0 ? `${path}?${pairs.join("&")}` : path
}
