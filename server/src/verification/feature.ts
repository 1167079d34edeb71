import { ID_DOCUMENT_PREFIX } from "@avalado/contract/media/urls"
import { credentialApi } from "@avalado/contract/verification/endpoints"
import {
    caseApi,
    reviewApi,
} from "@avalado/contract/verification/staffEndpoints"
import { eq } from "drizzle-orm"
import type { Context } from "../platform/context"
import type { Db } from "../platform/database/types"
import type { Feature } from "../platform/feature"
import type { Api } from "../platform/http/api"
import { keepWhenLarge } from "../platform/keepWhenLarge"
import type { Caller } from "../platform/http/caller"
import { previewHints, readCase, readCaseHistory } from "./cases"
import {
    type CaseRequest,
    claimCase,
    postponeCase,
    releaseCase,
} from "./claims"
import {
    approveCredential,
    type CredentialRequest,
    recordRegistry,
    rejectCredential,
} from "./decisions"
import { sweepIdPhotos, viewPhoto } from "./photos"
import { claimNextCase, listCases, readQueueFigures } from "./queue"
import { followProfile } from "./reopening"
import {
    readVerification,
    submitCredential,
    withdrawCredential,
} from "./submissions"
import { cases, credentials } from "./tables"

interface StaffCall<Params> {
    caller: Caller
    params: Params
}

function caseOf({
    caller,
    params,
}: StaffCall<{ professionalId: string }>): CaseRequest {
    return { reviewerId: caller.id, professionalId: params.professionalId }
}

function credentialOf({
    caller,
    params,
}: StaffCall<{ id: string }>): CredentialRequest {
    return { reviewerId: caller.id, credentialId: params.id }
}

function addApplicantRoutes({ route }: Api, context: Context): void {
    route(credentialApi.mine, ({ caller }) =>
        readVerification(context, caller.id),
    )
    route(credentialApi.submit, ({ caller, body }) =>
        submitCredential(context, caller.id, body),
    )
    route(credentialApi.withdraw, ({ caller, params }) =>
        withdrawCredential(context, caller.id, params.id),
    )
}

const queueFigures = keepWhenLarge(readQueueFigures, {
    isLarge: ({ waiting }) => waiting >= 1000,
    lifeMs: 10_000,
})

function addCaseRoutes({ route }: Api, context: Context): void {
    route(caseApi.queue, ({ caller, query }) =>
        listCases(context, caller.id, query),
    )
    route(caseApi.figures, () => queueFigures(context))
    route(caseApi.next, async ({ caller, body }) => ({
        professionalId: await claimNextCase(context, caller.id, body),
    }))
    route(caseApi.read, (call) => readCase(context, caseOf(call)))
    route(caseApi.history, (call) =>
        readCaseHistory(context, caseOf(call), call.query),
    )
    route(caseApi.claim, (call) => claimCase(context, caseOf(call)))
    route(caseApi.release, (call) => releaseCase(context, caseOf(call)))
    route(caseApi.postpone, (call) => postponeCase(context, caseOf(call)))
}

function addReviewRoutes({ route, http }: Api, context: Context): void {
    route(reviewApi.hints, async (call) => ({
        hints: await previewHints(context, credentialOf(call), call.body),
    }))
    route(reviewApi.recordRegistry, (call) =>
        recordRegistry(context, credentialOf(call), call.body),
    )
    route(reviewApi.approve, (call) =>
        approveCredential(context, credentialOf(call), call.body),
    )
    route(reviewApi.reject, (call) =>
        rejectCredential(context, credentialOf(call), call.body),
    )
    http.get<{ Params: { id: string } }>(
        `${ID_DOCUMENT_PREFIX}:id`,
        {
            config: { access: "staff" },
            schema: {
                summary: "An ID photo. Each view is logged.",
                security: [{ bearer: [] }],
            },
        },
        async ({ caller, params }, reply) => {
            const url = ID_DOCUMENT_PREFIX + params.id
            const photo = await viewPhoto(context, caller!.id, url)
            return reply
                .header("cache-control", "no-store")
                .type("image/jpeg")
                .send(photo)
        },
    )
}

/** The photos go with the account's other files; the log holds nothing to erase. */
async function eraseCase(tx: Db, userId: string): Promise<void> {
    await tx.delete(credentials).where(eq(credentials.userId, userId))
    await tx.delete(cases).where(eq(cases.professionalId, userId))
}

export const verificationFeature: Feature = {
    setUp(api, context) {
        addApplicantRoutes(api, context)
        addCaseRoutes(api, context)
        addReviewRoutes(api, context)
        context.hooks.add({
            profileSaved: (tx, event) =>
                followProfile(tx, event, context.clock.now()),
            accountErased: (tx, { userId }) => eraseCase(tx, userId),
        })
    },
    sweeps: { sweepIdPhotos },
}
