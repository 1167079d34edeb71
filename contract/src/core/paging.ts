import * as z from "zod"

export const PAGE_SIZE = { usual: 20, most: 50 } as const

export const pageQuery = z.object({
    cursor: z.string().max(400).optional(),
    limit: z.coerce
        .number<number | string>()
        .int()
        .min(1)
        .max(PAGE_SIZE.most)
        .default(PAGE_SIZE.usual),
})
export type PageQuery = z.output<typeof pageQuery>

export interface Page<Item> {
    items: Item[]
    nextCursor: string | null
}

export function pageOf<Item extends z.ZodType>(
    item: Item,
): z.ZodObject<{
    items: z.ZodArray<Item>
    nextCursor: z.ZodNullable<z.ZodString>
}> {
    return z.object({ items: z.array(item), nextCursor: z.string().nullable() })
}
