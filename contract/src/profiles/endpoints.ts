import { defineEndpoint } from "../core/endpoint"
import { idParams } from "../core/fields"
import { listingInput, profileInput, profileSchema } from "./schemas"

export const profileApi = {
    save: defineEndpoint({
        method: "PUT",
        path: "/me/profile",
        summary: "Create or change the caller's professional profile",
        access: "member",
        body: profileInput,
        response: profileSchema,
    }),
    mine: defineEndpoint({
        method: "GET",
        path: "/me/profile",
        summary: "The caller's professional profile",
        access: "professional",
        response: profileSchema,
    }),
    setListing: defineEndpoint({
        method: "PUT",
        path: "/me/listing",
        summary: "Choose whether the profile appears on the public site",
        access: "professional",
        body: listingInput,
        response: profileSchema,
    }),
    read: defineEndpoint({
        method: "GET",
        path: "/professionals/:id",
        summary: "A professional's profile; counts as a view of it",
        access: "member",
        params: idParams,
        response: profileSchema,
    }),
}
