import type { NavigatorScreenParams } from "@react-navigation/native"
import type { AccountParams } from "./routes/account"
import type { BookingParams } from "./routes/booking"
import type { ChatParams } from "./routes/chat"
import type { PostsParams } from "./routes/posts"
import type { ProfilesParams } from "./routes/profiles"
import type { SafetyParams } from "./routes/safety"
import type { SearchParams } from "./routes/search"
import type { SecurityParams } from "./routes/security"
import type { VerificationParams } from "./routes/verification"

export type AppParams = AccountParams &
    BookingParams &
    ChatParams &
    PostsParams &
    ProfilesParams &
    SafetyParams &
    SearchParams &
    SecurityParams &
    VerificationParams
export type RouteName = keyof AppParams

export const TAB_NAMES = [
    "Home",
    "Search",
    "Appointments",
    "Chats",
    "Me",
] as const
export type TabName = (typeof TAB_NAMES)[number]
export type TabParams = Pick<AppParams, TabName>

export type StackParams = Omit<AppParams, TabName> & {
    Tabs: NavigatorScreenParams<TabParams> | undefined
    Welcome: undefined
    AgeAndTerms: undefined
    RoleChoice: undefined
}

export function isTabName(name: string): name is TabName {
    return (TAB_NAMES as readonly string[]).includes(name)
}
