import type { Surface } from "@avalado/contract/posts/rules"
import type { RouteTable } from "../routeTable"

export type PostsParams = {
    Home: undefined
    Post: { postId: string }
    AuthorPosts: { userId: string }
    Stories: { authorId: string }
    Composer: { surface: Surface }
    Statistics: undefined
}

export const postsRoutes: RouteTable<PostsParams> = {
    Home: {
        path: "home",
        load: async () =>
            (await import("../../screens/posts/HomeScreen")).HomeScreen,
    },
    Post: {
        path: "posts/:postId",
        load: async () =>
            (await import("../../screens/posts/PostScreen")).PostScreen,
    },
    AuthorPosts: {
        path: "pro/:userId/posts",
        load: async () =>
            (await import("../../screens/posts/AuthorPostsScreen"))
                .AuthorPostsScreen,
    },
    Stories: {
        path: "stories/:authorId",
        load: async () =>
            (await import("../../screens/posts/StoriesScreen")).StoriesScreen,
    },
    Composer: {
        path: "compose/:surface",
        parse: { surface: (text) => (text === "story" ? text : "feed") },
        load: async () =>
            (await import("../../screens/posts/ComposerScreen")).ComposerScreen,
    },
    Statistics: {
        path: "statistics",
        load: async () =>
            (await import("../../screens/posts/StatisticsScreen"))
                .StatisticsScreen,
    },
}
