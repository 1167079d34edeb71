import { accountErrors } from "@avalado/contract/accounts/errors"
import type { AccountStatus } from "@avalado/contract/accounts/schemas"
import type { Access } from "@avalado/contract/core/endpoint"
import { commonErrors } from "@avalado/contract/core/errors"
import { eq, sql } from "drizzle-orm"
import type { FastifyRequest } from "fastify"
import type { Context } from "../platform/context"
import { preparedOnce } from "../platform/database/prepared"
import { ApiError } from "../platform/errors"
import type { Caller } from "../platform/http/caller"
import { sessions, users } from "./tables"
import { accessTokens } from "./tokens"

export function requireActive(status: AccountStatus): void {
    if (status === "suspended") {
        throw new ApiError(accountErrors.account_suspended)
    }
    if (status === "deleted") throw new ApiError(accountErrors.account_deleted)
}

const sessionUser = preparedOnce((db) =>
    db
        .select({
            id: users.id,
            role: users.role,
            status: users.status,
            isProfessional: users.isProfessional,
            termsAcceptedAt: users.termsAcceptedAt,
        })
        .from(sessions)
        .innerJoin(users, eq(users.id, sessions.userId))
        .where(eq(sessions.id, sql.placeholder("sid")))
        .prepare("session_user"),
)

/** Reads the database each time, so that suspension and sign-out act at once. */
export async function authenticate(
    context: Context,
    token: string,
): Promise<Caller> {
    const { sid, exp } = accessTokens.read(context, token)
    const [user] = await sessionUser(context.db).execute({ sid })
    if (!user) throw new ApiError(commonErrors.unauthenticated)
    requireActive(user.status)
    return {
        id: user.id,
        sessionId: sid,
        role: user.role,
        isProfessional: user.isProfessional,
        termsAccepted: user.termsAcceptedAt !== null,
        tokenExpiresAt: new Date(exp * 1000),
    }
}

export function requireAccess(caller: Caller, access: Access): void {
    if (access === "signed_in") return
    if (!caller.termsAccepted) throw new ApiError(accountErrors.terms_required)
    if (access === "professional" && !caller.isProfessional) {
        throw new ApiError(accountErrors.profile_required)
    }
    if (access === "staff" && caller.role !== "staff") {
        throw new ApiError(commonErrors.forbidden)
    }
}

/** Enforces the access that the request's route declares. */
export async function authorize(
    context: Context,
    request: FastifyRequest,
): Promise<void> {
    const { access } = request.routeOptions.config
    if (request.is404 || access === "public") return
    const token = request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1]
    if (!token || !access) throw new ApiError(commonErrors.unauthenticated)
    request.caller = await authenticate(context, token)
    requireAccess(request.caller, access)
}
