import * as z from "zod"
import { defineEndpoint } from "../core/endpoint"
import { idParams, idSchema } from "../core/fields"
import { pageOf, pageQuery } from "../core/paging"
import {
    caseSchema,
    caseSummarySchema,
    claimSchema,
    hintSchema,
    nextCaseInput,
    queueFiguresSchema,
    queueQuery,
    staffCredentialSchema,
} from "./cases"
import {
    approvalInput,
    draftFindingsInput,
    registryInput,
    rejectionInput,
} from "./decisions"
import { logEntrySchema } from "./staffLog"

const caseParams = z.object({ professionalId: idSchema })

export const caseApi = {
    queue: defineEndpoint({
        method: "GET",
        path: "/staff/cases",
        summary: "Waiting cases, oldest first, or a search of all cases",
        access: "staff",
        query: queueQuery,
        response: pageOf(caseSummarySchema),
    }),
    figures: defineEndpoint({
        method: "GET",
        path: "/staff/queue",
        summary: "How many cases wait, and for how long",
        access: "staff",
        response: queueFiguresSchema,
    }),
    next: defineEndpoint({
        method: "POST",
        path: "/staff/queue/next",
        summary: "Claim the oldest case that the caller can decide now",
        access: "staff",
        body: nextCaseInput,
        response: z.object({ professionalId: z.string().nullable() }),
    }),
    read: defineEndpoint({
        method: "GET",
        path: "/staff/cases/:professionalId",
        summary: "A professional's credentials, hints and latest history",
        access: "staff",
        params: caseParams,
        response: caseSchema,
    }),
    history: defineEndpoint({
        method: "GET",
        path: "/staff/cases/:professionalId/history",
        summary: "A case's log, newest first",
        access: "staff",
        params: caseParams,
        query: pageQuery,
        response: pageOf(logEntrySchema),
    }),
    claim: defineEndpoint({
        method: "POST",
        path: "/staff/cases/:professionalId/claim",
        summary: "Claim a case, or renew the claim",
        access: "staff",
        params: caseParams,
        response: claimSchema,
    }),
    release: defineEndpoint({
        method: "DELETE",
        path: "/staff/cases/:professionalId/claim",
        summary: "Give up the caller's claim",
        access: "staff",
        params: caseParams,
    }),
    postpone: defineEndpoint({
        method: "POST",
        path: "/staff/cases/:professionalId/postpone",
        summary: "Set a case aside while the registry is down",
        access: "staff",
        params: caseParams,
    }),
}

export const reviewApi = {
    hints: defineEndpoint({
        method: "POST",
        path: "/staff/credentials/:id/hints",
        summary: "The hints that these findings would give. Stores nothing.",
        access: "staff",
        params: idParams,
        body: draftFindingsInput,
        response: z.object({ hints: z.array(hintSchema) }),
    }),
    recordRegistry: defineEndpoint({
        method: "PUT",
        path: "/staff/credentials/:id/registry",
        summary: "Record what the registry showed for a license",
        access: "staff",
        params: idParams,
        body: registryInput,
        response: staffCredentialSchema,
    }),
    approve: defineEndpoint({
        method: "POST",
        path: "/staff/credentials/:id/approve",
        summary: "Approve a pending credential",
        access: "staff",
        params: idParams,
        body: approvalInput,
        response: staffCredentialSchema,
    }),
    reject: defineEndpoint({
        method: "POST",
        path: "/staff/credentials/:id/reject",
        summary: "Reject a pending credential, or revoke an approved one",
        access: "staff",
        params: idParams,
        body: rejectionInput,
        response: staffCredentialSchema,
    }),
}
