import { defineEndpoint } from "../core/endpoint"
import { pageOf } from "../core/paging"
import {
    countedPlaceSchema,
    placeCountQuery,
    searchQuery,
    searchResultsSchema,
} from "./schemas"

export const searchProfessionals = defineEndpoint({
    method: "GET",
    path: "/search",
    summary: "Find professionals by text, city and verified status",
    access: "member",
    query: searchQuery,
    response: searchResultsSchema,
})

export const countByPlace = defineEndpoint({
    method: "GET",
    path: "/search/places",
    summary: "Find places, each with the number of professionals that match",
    access: "member",
    query: placeCountQuery,
    response: pageOf(countedPlaceSchema),
})
