// Who may do what, written from the product's rules and not from the routes'
// declarations. Whatever a route names belongs to `owner`, a professional, and
// `client` is the other side of their appointment and their chat. `other` is
// a professional and `staff` is not; both are strangers to them. Sign-in
// routes get the caller's own email, phone or token.

export const CALLERS = [
    "nobody",
    "newcomer",
    "client",
    "owner",
    "other",
    "staff",
    "suspended",
    "deleted",
] as const
export type CallerName = (typeof CALLERS)[number]

const REFUSALS: Record<string, string> = {
    401: "401 unauthenticated",
    403: "403 forbidden",
    404: "404 not_found",
    422: "422 invalid_input",
    terms: "403 terms_required",
    pro: "403 profile_required",
    susp: "403 account_suspended",
    gone: "403 account_deleted",
    pass: "401 wrong_password",
    totp: "401 totp_enrolment_required",
    email: "403 staff_use_email",
    enrol: "409 totp_not_enrolling",
    link: "422 link_expired",
    taken: "409 email_taken",
    twice: "409 terms_already_accepted",
    own: "403 own_service",
    self: "422 own_profile",
    mine: "409 own_content",
    host: "403 professional_only",
    guest: "403 client_only",
    // A web page refuses in HTML.
    page: "404",
}

const TABLE = `
                                              nobody new   client owner other staff susp  deleted
GET /health                                   200    200   200    200   200   200   200   200
GET /openapi.json                             200    200   200    200   200   200   200   200
GET /info                                     200    200   200    200   200   200   200   200
GET /legal/:name                              200    200   200    200   200   200   200   200
GET /app                                      302    302   302    302   302   302   302   302
GET /app/* (a file that is not there)         404    404   404    404   404   404   404   404

POST /auth/register                           201    taken taken  taken taken taken taken 201
POST /auth/login                              pass   200   200    200   200   totp  susp  pass
POST /auth/totp/enrol                         pass   enrol enrol  enrol enrol 200   susp  pass
POST /auth/otp/request                        204    204   204    204   204   204   204   204
POST /auth/otp/verify                         200    200   200    200   200   email susp  200
POST /auth/refresh                            401    200   200    200   200   200   susp  gone
POST /auth/reset/request                      204    204   204    204   204   204   204   204
POST /auth/reset                              link   204   204    204   204   204   link  link
POST /auth/confirm-email                      link   204   204    204   204   204   link  link
POST /auth/logout                             401    204   204    204   204   204   susp  gone
GET /me                                       401    200   200    200   200   200   susp  gone
DELETE /me                                    401    204   204    204   204   204   susp  gone
GET /me/email                                 401    200   200    200   200   200   susp  gone
POST /me/email/resend                         401    204   204    204   204   204   susp  gone
PUT /me/terms                                 401    200   twice  twice twice twice susp  gone
PATCH /me                                     401    terms 200    200   200   200   susp  gone
GET /blocks                                   401    terms 200    200   200   200   susp  gone
PUT /blocks/:userId                           401    terms 204    422   204   204   susp  gone
DELETE /blocks/:userId                        401    terms 204    204   204   204   susp  gone
GET /me/last-block                            401    terms 200    200   200   200   susp  gone

GET /places                                   401    terms 200    200   200   200   susp  gone
GET /places/:id                               401    terms 200    200   200   200   susp  gone
GET /search                                   401    terms 200    200   200   200   susp  gone
GET /search/places                            401    terms 200    200   200   200   susp  gone
PUT /me/profile                               401    terms 200    200   200   200   susp  gone
GET /me/profile                               401    terms pro    200   200   pro   susp  gone
PUT /me/listing                               401    terms pro    200   200   pro   susp  gone
GET /professionals/:id                        401    terms 200    200   200   200   susp  gone
GET /professionals/:id (suspended)            401    terms 404    404   404   404   susp  gone
GET /professionals/:id (deleted)              401    terms 404    404   404   404   susp  gone

POST /media                                   401    terms 201    201   201   201   susp  gone
GET /media/:name (a post's image)             200    200   200    200   200   200   200   200
GET /media/:name (a chat image, signed)       200    200   200    200   200   200   200   200
GET /media/:name (a chat image, unsigned)     404    404   404    404   404   404   404   404
GET /media/:name (an ID photo)                404    404   404    404   404   404   404   404
GET /id-documents/:id                         401    terms 403    403   403   200   susp  gone

GET /credentials                              401    terms pro    200   200   pro   susp  gone
POST /credentials (a license)                 401    terms pro    201   201   pro   susp  gone
POST /credentials (an ID)                     401    terms pro    201   422   pro   susp  gone
DELETE /credentials/:id                       401    terms pro    204   404   pro   susp  gone
GET /staff/cases                              401    terms 403    403   403   200   susp  gone
GET /staff/queue                              401    terms 403    403   403   200   susp  gone
POST /staff/queue/next                        401    terms 403    403   403   200   susp  gone
GET /staff/cases/:professionalId              401    terms 403    403   403   200   susp  gone
GET /staff/cases/:professionalId/history      401    terms 403    403   403   200   susp  gone
POST /staff/cases/:professionalId/claim       401    terms 403    403   403   200   susp  gone
DELETE /staff/cases/:professionalId/claim     401    terms 403    403   403   204   susp  gone
POST /staff/cases/:professionalId/postpone    401    terms 403    403   403   204   susp  gone
POST /staff/credentials/:id/hints             401    terms 403    403   403   200   susp  gone
PUT /staff/credentials/:id/registry           401    terms 403    403   403   200   susp  gone
POST /staff/credentials/:id/approve           401    terms 403    403   403   200   susp  gone
POST /staff/credentials/:id/reject            401    terms 403    403   403   200   susp  gone

GET /professionals/:id/services               401    terms 200    200   200   200   susp  gone
POST /services                                401    terms pro    201   201   pro   susp  gone
PUT /services/:id                             401    terms pro    200   404   pro   susp  gone
DELETE /services/:id                          401    terms pro    204   404   pro   susp  gone
GET /me/availability                          401    terms pro    200   200   pro   susp  gone
PUT /me/availability                          401    terms pro    200   200   pro   susp  gone
GET /professionals/:id/slots                  401    terms 200    200   200   200   susp  gone
POST /appointments                            401    terms 201    own   201   201   susp  gone
GET /appointments                             401    terms 200    200   200   200   susp  gone
GET /me/calendar                              401    terms pro    200   200   pro   susp  gone
GET /appointments/:id                         401    terms 200    200   404   404   susp  gone
POST /appointments/:id/accept                 401    terms host   200   404   404   susp  gone
POST /appointments/:id/decline                401    terms host   200   404   404   susp  gone
POST /appointments/:id/complete               401    terms host   200   404   404   susp  gone
POST /appointments/:id/no-show                401    terms host   200   404   404   susp  gone
POST /appointments/:id/cancel                 401    terms 200    200   404   404   susp  gone
POST /appointments/:id/review                 401    terms 201    guest 404   404   susp  gone
GET /professionals/:id/reviews                401    terms 200    200   200   200   susp  gone

POST /posts (a text card)                     401    terms pro    201   201   pro   susp  gone
POST /posts (an image)                        401    terms pro    201   422   pro   susp  gone
GET /posts/:id                                401    terms 200    200   200   200   susp  gone
DELETE /posts/:id                             401    terms 404    204   404   404   susp  gone
GET /feed                                     401    terms 200    200   200   200   susp  gone
GET /stories                                  401    terms 200    200   200   200   susp  gone
GET /professionals/:id/posts                  401    terms 200    200   200   200   susp  gone
POST /impressions                             401    terms 204    204   204   204   susp  gone
GET /follows/:userId                          401    terms 200    200   200   200   susp  gone
PUT /follows/:userId                          401    terms 204    self  204   204   susp  gone
DELETE /follows/:userId                       401    terms 204    204   204   204   susp  gone
GET /me/city                                  401    terms 200    200   200   200   susp  gone
PUT /me/city                                  401    terms 200    200   200   200   susp  gone
GET /me/stats                                 401    terms pro    200   200   pro   susp  gone

GET /ws                                       401    terms 101    101   101   101   susp  gone
FRAME ping                                    401    terms 200    200   200   200   susp  gone
FRAME message:send (a text)                   401    terms 200    422   200   200   susp  gone
FRAME message:send (an image)                 401    terms 200    422   422   422   susp  gone
FRAME message:read                            401    terms 200    200   404   404   susp  gone
GET /conversations                            401    terms 200    200   200   200   susp  gone
GET /conversations/unread                     401    terms 200    200   200   200   susp  gone
GET /conversations/with/:userId               401    terms 200    404   200   200   susp  gone
GET /conversations/with/:userId/messages      401    terms 200    404   200   200   susp  gone
GET /conversations/:id/messages               401    terms 200    200   404   404   susp  gone
GET /notifications                            401    terms 200    200   200   200   susp  gone
GET /notifications/unread                     401    terms 200    200   200   200   susp  gone
POST /notifications/:id/read                  401    terms 404    204   404   404   susp  gone
POST /notifications/read                      401    terms 204    204   204   204   susp  gone
PUT /me/device-token                          401    terms 204    204   204   204   susp  gone
DELETE /me/device-token                       401    terms 204    204   204   204   susp  gone

POST /reports                                 401    terms 201    mine  201   201   susp  gone
GET /staff/reports                            401    terms 403    403   403   200   susp  gone
POST /staff/reports/:id/:action               401    terms 403    403   403   200   susp  gone
POST /staff/actions                           401    terms 403    403   403   204   susp  gone
GET /staff/suspensions                        401    terms 403    403   403   200   susp  gone
DELETE /staff/suspensions/:userId             401    terms 403    403   403   204   susp  gone

GET /                                         200    200   200    200   200   200   200   200
GET /p/:slug (verified and listed)            200    200   200    200   200   200   200   200
GET /p/:slug (not listed)                     page   page  page   page  page  page  page  page
GET /p/:slug (not verified)                   page   page  page   page  page  page  page  page
GET /terms                                    200    200   200    200   200   200   200   200
GET /privacy                                  200    200   200    200   200   200   200   200
GET /contact                                  200    200   200    200   200   200   200   200
GET /delete-account                           200    200   200    200   200   200   200   200
GET /robots.txt                               200    200   200    200   200   200   200   200
GET /sitemap.xml                              200    200   200    200   200   200   200   200
GET /site/HASH.css                            200    200   200    200   200   200   200   200
GET /site/icon.svg                            200    200   200    200   200   200   200   200
GET /site/preview.png                         200    200   200    200   200   200   200   200
GET /site/inter.woff2                         200    200   200    200   200   200   200   200
GET /*                                        404    404   404    404   404   404   404   404
`

export interface Row {
    /** The route, and in brackets what it is asked for. */
    name: string
    method: string
    path: string
    /** A status, and for a refusal its code. */
    answers: Record<CallerName, string>
}

export const ROWS: Row[] = TABLE.split("\n")
    .filter((line) => /^[A-Z]/.test(line))
    .map((line) => {
        const words = line.split(/ +/)
        const cells = words.splice(-CALLERS.length)
        const answers = Object.fromEntries(
            cells.map((cell, at) => [CALLERS[at], REFUSALS[cell] ?? cell]),
        ) as Row["answers"]
        const [method, path] = words as [string, string]
        return { name: words.join(" "), method, path, answers }
    })

export const isSuccess = (answer: string) => answer < "400"
