import { eq, max, or } from "drizzle-orm"
import { blocks } from "../accounts/tables"
import { only } from "../platform/database/queries"
import type { Db } from "../platform/database/types"

export async function readLastBlockAt(
    db: Db,
    userId: string,
): Promise<string | null> {
    const { at } = only(
        await db
            .select({ at: max(blocks.createdAt) })
            .from(blocks)
            .where(
                or(eq(blocks.blockerId, userId), eq(blocks.blockedId, userId)),
            ),
    )
    return at?.toISOString() ?? null
}
