import type { RouteTable } from "../routeTable"

export type ChatParams = {
    Chats: undefined
    ChatThread: { userId: string }
    Notifications: undefined
}

export const chatRoutes: RouteTable<ChatParams> = {
    Chats: {
        path: "chats",
        load: async () =>
            (await import("../../screens/chat/ChatsScreen")).ChatsScreen,
    },
    ChatThread: {
        path: "chats/:userId",
        load: async () =>
            (await import("../../screens/chat/ChatThreadScreen"))
                .ChatThreadScreen,
    },
    Notifications: {
        path: "notifications",
        load: async () =>
            (await import("../../screens/chat/NotificationsScreen"))
                .NotificationsScreen,
    },
}
