import { getPlace, listPlaces } from "@avalado/contract/places/endpoints"
import { found } from "../platform/errors"
import type { Feature } from "../platform/feature"
import { findPlace } from "./places"
import { suggestPlaces } from "./suggestions"

export const placesFeature: Feature = {
    setUp(api) {
        api.route(listPlaces, ({ query }) => suggestPlaces(query))
        api.route(getPlace, ({ params }) => found(findPlace(params.id)))
    },
}
