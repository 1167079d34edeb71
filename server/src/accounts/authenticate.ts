import { accountErrors } from "@avalado/contract/accounts/errors"
import type { AccountStatus } from "@avalado/contract/accounts/schemas"
import type { Access } from "@avalado/contract/core/endpoint"
import { commonErrors } from "@avalado/contract/core/errors"
import { eq, sql } from "drizzle-orm"
import type { FastifyRequest } from "fastify"
import type { Context } from "../platform/context"
import { preparedOnce } from "../platform/database/prepared"
import type { Db } from "../platform/database/types"
import { ApiError } from "../platform/errors"
import type { Caller, ReadAlong } from "../platform/http/caller"
import { sessions, users } from "./tables"
import { accessTokens } from "./tokens"

export function requireActive(status: AccountStatus): void {
    if (status === "suspended") {
        throw new ApiError(accountErrors.account_suspended)
    }
    if (status === "deleted") throw new ApiError(accountErrors.account_deleted)
}

type SessionUser = Omit<Caller, "sessionId" | "tokenExpiresAt"> & {
    status: AccountStatus
}
type SessionReader = (db: Db) => {
    execute(values: { sid: string }): Promise<SessionUser[]>
}

const NOTHING: ReadAlong = { name: "user", value: sql`null` }

const sessionReader = (along: ReadAlong): SessionReader =>
    preparedOnce((db) =>
        db
            .select({
                id: users.id,
                role: users.role,
                status: users.status,
                isProfessional: users.isProfessional,
                termsAccepted: sql<boolean>`${users.termsAcceptedAt} is not null`,
                along: along.value,
            })
            .from(sessions)
            .innerJoin(users, eq(users.id, sessions.userId))
            .where(eq(sessions.id, sql.placeholder("sid")))
            .prepare(`session_${along.name}`),
    )

const readers = new Map<ReadAlong, SessionReader>()

/** Reads the database each time, so that suspension and sign-out act at once. */
export async function authenticate(
    context: Context,
    token: string,
    along: ReadAlong = NOTHING,
): Promise<Caller> {
    const { sid, exp } = accessTokens.read(context, token)
    if (!readers.has(along)) readers.set(along, sessionReader(along))
    const [user] = await readers.get(along)!(context.db).execute({ sid })
    if (!user) throw new ApiError(commonErrors.unauthenticated)
    requireActive(user.status)
    return {
        id: user.id,
        sessionId: sid,
        role: user.role,
        isProfessional: user.isProfessional,
        termsAccepted: user.termsAccepted,
        tokenExpiresAt: new Date(exp * 1000),
        along: user.along,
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
    const { access, readAlong } = request.routeOptions.config
    if (request.is404 || access === "public") return
    const token = request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1]
    if (!token || !access) throw new ApiError(commonErrors.unauthenticated)
    request.caller = await authenticate(context, token, readAlong)
    requireAccess(request.caller, access)
}
