import { defineEndpoint } from "../core/endpoint"
import { idParams, userIdParams } from "../core/fields"
import { pageOf, pageQuery } from "../core/paging"
import {
    followSchema,
    impressionsInput,
    myCityInput,
    myCitySchema,
    postInput,
    postSchema,
    storySchema,
} from "./schemas"

export const postApi = {
    publish: defineEndpoint({
        method: "POST",
        path: "/posts",
        summary: "Publish a post or a story; takes an Idempotency-Key",
        access: "professional",
        body: postInput,
        response: postSchema,
        status: 201,
    }),
    read: defineEndpoint({
        method: "GET",
        path: "/posts/:id",
        summary: "A post or a story that has not expired",
        access: "member",
        params: idParams,
        response: postSchema,
    }),
    delete: defineEndpoint({
        method: "DELETE",
        path: "/posts/:id",
        summary: "Delete one of the caller's own posts",
        access: "member",
        params: idParams,
    }),
    feed: defineEndpoint({
        method: "GET",
        path: "/feed",
        summary: "Followed, nearby and own posts, newest first",
        access: "member",
        query: pageQuery,
        response: pageOf(postSchema),
    }),
    stories: defineEndpoint({
        method: "GET",
        path: "/stories",
        summary: "Followed and own stories, newest first",
        access: "member",
        query: pageQuery,
        response: pageOf(storySchema),
    }),
    byAuthor: defineEndpoint({
        method: "GET",
        path: "/professionals/:id/posts",
        summary: "A professional's posts, newest first",
        access: "member",
        params: idParams,
        query: pageQuery,
        response: pageOf(postSchema),
    }),
    recordImpressions: defineEndpoint({
        method: "POST",
        path: "/impressions",
        summary: "Record that these posts were on the caller's screen",
        access: "member",
        body: impressionsInput,
    }),
}

export const followApi = {
    read: defineEndpoint({
        method: "GET",
        path: "/follows/:userId",
        summary: "Whether the caller follows this professional",
        access: "member",
        params: userIdParams,
        response: followSchema,
    }),
    follow: defineEndpoint({
        method: "PUT",
        path: "/follows/:userId",
        summary: "Follow a professional",
        access: "member",
        params: userIdParams,
    }),
    unfollow: defineEndpoint({
        method: "DELETE",
        path: "/follows/:userId",
        summary: "Stop following a professional",
        access: "member",
        params: userIdParams,
    }),
}

export const myCityApi = {
    read: defineEndpoint({
        method: "GET",
        path: "/me/city",
        summary: "The city whose professionals fill the caller's feed",
        access: "member",
        response: myCitySchema,
    }),
    choose: defineEndpoint({
        method: "PUT",
        path: "/me/city",
        summary: "Choose or clear the caller's city",
        access: "member",
        body: myCityInput,
        response: myCitySchema,
    }),
}
