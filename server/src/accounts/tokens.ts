import { commonErrors } from "@avalado/contract/core/errors"
import { createSigner, createVerifier } from "fast-jwt"
import type { Context } from "../platform/context"
import { ApiError } from "../platform/errors"
import { memoize } from "../platform/memoize"

export interface TokenClaims {
    /** The session's id. */
    sid: string
    gen: number
    /** Seconds since the epoch. */
    exp: number
}

interface TokenKind {
    sign(context: Context, claims: TokenClaims): string
    /** Throws 401 for a forged or expired token. */
    read(context: Context, token: string): TokenClaims
}

type Verifier = (token: string) => TokenClaims

const REMEMBERED_TOKENS = 10_000
const LONGEST_TOKEN = 400

function tokenKind(purpose: string): TokenKind {
    const verifiers = new WeakMap<Context, Verifier>()
    function verify(context: Context, token: string): TokenClaims | null {
        if (token.length > LONGEST_TOKEN) return null
        let verifier = verifiers.get(context)
        if (!verifier) {
            const check: Verifier = createVerifier({
                key: context.keyFor(purpose),
                algorithms: ["HS256"],
                // Expiry follows the injected clock.
                ignoreExpiration: true,
            })
            verifier = memoize(REMEMBERED_TOKENS, check)
            verifiers.set(context, verifier)
        }
        try {
            return verifier(token)
        } catch {
            return null
        }
    }
    return {
        sign: (context, claims) =>
            createSigner({ key: context.keyFor(purpose), noTimestamp: true })(
                claims,
            ),
        read(context, token) {
            const claims = verify(context, token)
            if (!claims || claims.exp * 1000 <= context.clock.now().getTime()) {
                throw new ApiError(commonErrors.unauthenticated)
            }
            return claims
        },
    }
}

export const accessTokens = tokenKind("access token")
export const refreshTokens = tokenKind("refresh token")
