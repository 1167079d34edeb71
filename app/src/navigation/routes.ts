import type { AppParams } from "./params"
import { accountRoutes } from "./routes/account"
import { bookingRoutes } from "./routes/booking"
import { chatRoutes } from "./routes/chat"
import { postsRoutes } from "./routes/posts"
import { profilesRoutes } from "./routes/profiles"
import { safetyRoutes } from "./routes/safety"
import { searchRoutes } from "./routes/search"
import { securityRoutes } from "./routes/security"
import { verificationRoutes } from "./routes/verification"
import type { RouteTable } from "./routeTable"

export const ROUTES: RouteTable<AppParams> = {
    ...accountRoutes,
    ...bookingRoutes,
    ...chatRoutes,
    ...postsRoutes,
    ...profilesRoutes,
    ...safetyRoutes,
    ...searchRoutes,
    ...securityRoutes,
    ...verificationRoutes,
}
