import type { PostType, Surface } from "@avalado/contract/posts/rules"
import { sql } from "drizzle-orm"
import {
    boolean,
    date,
    index,
    integer,
    pgTable,
    primaryKey,
    real,
    text,
    uuid,
} from "drizzle-orm/pg-core"
import { users } from "../accounts/tables"
import { instant } from "../platform/database/columns"

export const posts = pgTable(
    "posts",
    {
        id: uuid().primaryKey(),
        authorId: uuid()
            .notNull()
            .references(() => users.id),
        /** The author's metro area, or else their city, copied here for the feed's index. */
        area: text().notNull(),
        surface: text().$type<Surface>().notNull(),
        type: text().$type<PostType>().notNull(),
        text: text(),
        caption: text(),
        mediaUrl: text(),
        posterUrl: text(),
        aspectRatio: real(),
        bytes: integer(),
        durationMs: integer(),
        views: integer().notNull().default(0),
        removed: boolean().notNull().default(false),
        createdAt: instant().notNull(),
    },
    (table) => [
        // It holds all that the feed asks of an author, so the table is not read.
        index("posts_author_index").on(
            table.authorId,
            table.surface,
            table.createdAt,
            table.id,
            table.removed,
        ),
        index("posts_nearby_index")
            .on(table.area, table.createdAt, table.id)
            .where(sql`${table.surface} = 'feed' and not ${table.removed}`),
        index("posts_stories_index")
            .on(table.createdAt)
            .where(sql`${table.surface} = 'story'`),
    ],
)
export type PostRow = typeof posts.$inferSelect

export const follows = pgTable(
    "follows",
    {
        followerId: uuid()
            .notNull()
            .references(() => users.id),
        professionalId: uuid()
            .notNull()
            .references(() => users.id),
    },
    (table) => [
        primaryKey({ columns: [table.followerId, table.professionalId] }),
        index().on(table.professionalId),
    ],
)

export const chosenCities = pgTable("chosen_cities", {
    userId: uuid()
        .primaryKey()
        .references(() => users.id),
    placeId: text().notNull(),
})

/** One for each post, viewer and day. They outlive the post, so that reach does not shrink. */
export const postImpressions = pgTable(
    "post_impressions",
    {
        authorId: uuid().notNull(),
        /** Mexico City's. */
        day: date().notNull(),
        postId: uuid().notNull(),
        viewerId: uuid().notNull(),
        at: instant().notNull(),
    },
    (table) => [
        primaryKey({
            columns: [table.authorId, table.day, table.postId, table.viewerId],
        }),
        index().on(table.viewerId, table.postId),
        index().on(table.day),
    ],
)
