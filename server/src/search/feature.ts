import {
    countByPlace,
    searchProfessionals,
} from "@avalado/contract/search/endpoints"
import type { Feature } from "../platform/feature"
import { LiveDirectory } from "./index/LiveDirectory"
import { countPlaces, search } from "./search"

export const searchFeature: Feature = {
    setUp(api, { db, log }) {
        const directory = new LiveDirectory(db)
        api.route(searchProfessionals, ({ caller, query }) =>
            directory.read(caller.id, (view) => search(view, query)),
        )
        api.route(countByPlace, ({ caller, query }) =>
            directory.read(caller.id, (view) => countPlaces(view, query)),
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
}
