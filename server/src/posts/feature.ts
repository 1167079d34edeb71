import {
    followApi,
    myCityApi,
    postApi,
} from "@avalado/contract/posts/endpoints"
import { eq, or } from "drizzle-orm"
import type { Context } from "../platform/context"
import type { Db } from "../platform/database/types"
import type { Feature } from "../platform/feature"
import type { Api } from "../platform/http/api"
import { idempotencyKeyOf } from "../platform/idempotency"
import { chooseCity, movePostsWithAuthor, readChosenCity } from "./areas"
import { readFeed, readStories } from "./feed"
import { follow, isFollowing, unfollow } from "./follows"
import { recordImpressions } from "./impressions"
import { deleteOwnPost, publishPost, sweepStories } from "./publishing"
import { listByAuthor, readPost } from "./reading"
import { chosenCities, follows, postImpressions, posts } from "./tables"

function addPostRoutes({ route }: Api, context: Context): void {
    route(postApi.publish, async ({ caller, body, request }) => {
        const key = idempotencyKeyOf(request)
        const id = await publishPost(context, caller.id, body, key)
        return readPost(context, caller.id, id)
    })
    route(postApi.read, ({ caller, params }) =>
        readPost(context, caller.id, params.id),
    )
    route(postApi.delete, ({ caller, params }) =>
        deleteOwnPost(context.db, caller.id, params.id),
    )
    route(postApi.feed, ({ caller, query }) =>
        readFeed(context, caller.id, query),
    )
    route(postApi.stories, ({ caller, query }) =>
        readStories(context, caller.id, query),
    )
    route(postApi.byAuthor, ({ caller, params, query }) =>
        listByAuthor(context.db, caller.id, params.id, query),
    )
    route(postApi.recordImpressions, ({ caller, body }) =>
        recordImpressions(context, caller.id, body.postIds),
    )
}

function addAudienceRoutes({ route }: Api, { db }: Context): void {
    route(followApi.read, async ({ caller, params }) => ({
        isFollowing: await isFollowing(db, caller.id, params.userId),
    }))
    route(followApi.follow, ({ caller, params }) =>
        follow(db, caller.id, params.userId),
    )
    route(followApi.unfollow, ({ caller, params }) =>
        unfollow(db, caller.id, params.userId),
    )
    route(myCityApi.read, async ({ caller }) => ({
        city: await readChosenCity(db, caller.id),
    }))
    route(myCityApi.choose, async ({ caller, body }) => ({
        city: await chooseCity(db, caller.id, body.city),
    }))
}

async function eraseContentOf(tx: Db, userId: string): Promise<void> {
    await tx.delete(posts).where(eq(posts.authorId, userId))
    await tx.delete(chosenCities).where(eq(chosenCities.userId, userId))
    await tx
        .delete(follows)
        .where(
            or(
                eq(follows.followerId, userId),
                eq(follows.professionalId, userId),
            ),
        )
    await tx
        .delete(postImpressions)
        .where(
            or(
                eq(postImpressions.authorId, userId),
                eq(postImpressions.viewerId, userId),
            ),
        )
}

export const postsFeature: Feature = {
    setUp(api, context) {
        addPostRoutes(api, context)
        addAudienceRoutes(api, context)
        context.hooks.add({
            profileSaved: (tx, { userId }) => movePostsWithAuthor(tx, userId),
            accountErased: (tx, { userId }) => eraseContentOf(tx, userId),
        })
    },
    sweeps: { sweepStories },
}
