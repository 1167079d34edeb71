import {
    countByPlace,
    searchProfessionals,
} from "@avalado/contract/search/endpoints"
import type { Feature } from "../platform/feature"
import { LiveDirectory } from "./index/LiveDirectory"
import { countPlaces, search } from "./search"
import { readTrail, sweepSearchTrails } from "./trail"
import { VIEWER } from "./viewer"

export const searchFeature: Feature = {
    setUp(api, context) {
        const { db, log } = context
        const directory = new LiveDirectory(db)
        api.route(
            searchProfessionals,
            async ({ caller, query }) => {
                const trail = await readTrail(context, query.cursor)
                const { results, passed } = await directory.read(
                    caller.along,
                    (view) => search(view, query, trail.listed),
                )
                const nextCursor = passed && (await trail.extend(passed))
                return { ...results, nextCursor }
            },
            VIEWER,
        )
        api.route(
            countByPlace,
            ({ caller, query }) =>
                directory.read(caller.along, (view) =>
                    countPlaces(view, query),
                ),
            VIEWER,
        )
        // Only searches wait for the first load, and they retry it if it fails.
        let firstLoad: Promise<void> | undefined
        api.http.addHook("onListen", async () => {
            firstLoad = directory
                .catchUp()
                .catch((err) => log.warn({ err }, "search index not loaded"))
        })
        api.http.addHook("onClose", () => firstLoad)
    },
    sweeps: { sweepSearchTrails },
}
