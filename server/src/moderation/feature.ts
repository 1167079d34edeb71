import { moderationApi } from "@avalado/contract/moderation/endpoints"
import type { Feature } from "../platform/feature"
import { languageOf } from "../platform/http/language"
import { actOnTarget, settleReport } from "./actions"
import { closeAccount } from "./closing"
import { sweepDeletedAccounts } from "./erasure"
import { listReportGroups } from "./queue"
import { eraseReportsOf, fileReport } from "./reports"
import { liftSuspension, listSuspensions } from "./suspensions"

export const moderationFeature: Feature = {
    setUp({ route }, context) {
        route(moderationApi.report, ({ caller, body }) =>
            fileReport(context, caller.id, body),
        )
        route(moderationApi.queue, ({ caller, query, request }) =>
            listReportGroups(context, caller.id, query, languageOf(request)),
        )
        route(moderationApi.settle, ({ caller, params }) =>
            settleReport(context, caller.id, params),
        )
        route(moderationApi.act, ({ caller, body }) =>
            actOnTarget(context, caller.id, body),
        )
        route(moderationApi.suspensions, ({ query }) =>
            listSuspensions(context, query),
        )
        route(moderationApi.liftSuspension, ({ caller, params }) =>
            liftSuspension(context, caller.id, params.userId),
        )
        route(moderationApi.deleteAccount, ({ caller }) =>
            context.db.transaction((tx) =>
                closeAccount(tx, context, caller.id, "deleted"),
            ),
        )
        context.hooks.add({
            accountErased: (tx, { userId }) => eraseReportsOf(tx, userId),
        })
    },
    sweeps: { sweepDeletedAccounts },
}
