import type { RouteTable } from "../routeTable"

export type PostsParams = {
    Home: undefined
    Post: { postId: string }
    Stories: { authorId: string }
    Composer: { surface: "feed" | "story" }
    Statistics: undefined
}

export const postsRoutes: RouteTable<PostsParams> = {
    Home: {
        path: "home",
        load: async () =>
            (await import("../../screens/UnbuiltScreen")).UnbuiltScreen,
    },
    Post: {
        path: "posts/:postId",
        load: async () =>
            (await import("../../screens/UnbuiltScreen")).UnbuiltScreen,
    },
    Stories: {
        path: "stories/:authorId",
        load: async () =>
            (await import("../../screens/UnbuiltScreen")).UnbuiltScreen,
    },
    Composer: {
        path: "compose/:surface",
        load: async () =>
            (await import("../../screens/UnbuiltScreen")).UnbuiltScreen,
    },
    Statistics: {
        path: "statistics",
        load: async () =>
            (await import("../../screens/UnbuiltScreen")).UnbuiltScreen,
    },
}
