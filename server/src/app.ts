import { accountsFeature } from "./accounts/feature"
import { bookingFeature } from "./booking/feature"
import { chatFeature } from "./chat/feature"
import { mediaFeature } from "./media/feature"
import { moderationFeature } from "./moderation/feature"
import { notificationsFeature } from "./notifications/feature"
import { placesFeature } from "./places/feature"
import { authorize } from "./accounts/authenticate"
import type { Context } from "./platform/context"
import type { Feature, Sweep } from "./platform/feature"
import { createApi } from "./platform/http/api"
import { createHttpServer, type DeclaredRoute } from "./platform/http/server"
import { platformFeature } from "./platform/platformFeature"
import { runSweeps } from "./platform/sweeps"
import { postsFeature } from "./posts/feature"
import { profilesFeature } from "./profiles/feature"
import { realtimeFeature } from "./realtime/feature"
import { reviewsFeature } from "./reviews/feature"
import { searchFeature } from "./search/feature"
import { siteFeature } from "./site/feature"
import { statsFeature } from "./stats/feature"
import { verificationFeature } from "./verification/feature"
import type { FastifyInstance } from "fastify"

// Sockets come first: their plugin must see every route that follows.
const FEATURES: Feature[] = [
    realtimeFeature,
    platformFeature,
    accountsFeature,
    placesFeature,
    mediaFeature,
    notificationsFeature,
    profilesFeature,
    verificationFeature,
    searchFeature,
    bookingFeature,
    reviewsFeature,
    postsFeature,
    statsFeature,
    chatFeature,
    siteFeature,
    moderationFeature,
]

export interface App {
    http: FastifyInstance
    routes: DeclaredRoute[]
    /** Runs every sweep once. */
    sweep(): Promise<void>
}

/** The whole server, built apart from its listener. */
export async function buildApp(context: Context): Promise<App> {
    const { http, routes } = await createHttpServer(context)
    http.addHook("onRequest", (request) => authorize(context, request))
    const api = createApi(http)
    const sweeps: Record<string, Sweep> = {}
    for (const feature of FEATURES) {
        await feature.setUp(api, context)
        Object.assign(sweeps, feature.sweeps)
    }
    return { http, routes, sweep: () => runSweeps(context, sweeps) }
}
