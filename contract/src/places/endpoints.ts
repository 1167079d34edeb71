import { defineEndpoint } from "../core/endpoint"
import { pageOf } from "../core/paging"
import { placeParams, placeQuery, placeSchema } from "./schemas"

export const listPlaces = defineEndpoint({
    method: "GET",
    path: "/places",
    summary: "Find a municipality, metro area or state by name",
    access: "member",
    query: placeQuery,
    response: pageOf(placeSchema),
})

export const getPlace = defineEndpoint({
    method: "GET",
    path: "/places/:id",
    summary: "Read one place",
    access: "member",
    params: placeParams,
    response: placeSchema,
})
