import { defineEndpoint } from "../core/endpoint"
import { idParams } from "../core/fields"
import {
    credentialInput,
    credentialSchema,
    verificationSchema,
} from "./credentials"

export const credentialApi = {
    mine: defineEndpoint({
        method: "GET",
        path: "/credentials",
        summary: "The caller's credentials and what they add up to",
        access: "professional",
        response: verificationSchema,
    }),
    submit: defineEndpoint({
        method: "POST",
        path: "/credentials",
        summary: "Send an ID or a license for review",
        access: "professional",
        body: credentialInput,
        response: credentialSchema,
        status: 201,
    }),
    withdraw: defineEndpoint({
        method: "DELETE",
        path: "/credentials/:id",
        summary: "Withdraw a pending credential and erase its photos",
        access: "professional",
        params: idParams,
    }),
}
