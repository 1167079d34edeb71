/** Goes through every item in turn, so that one failure holds up no other, then throws the first. */
export async function runAll<Item>(
    items: Iterable<Item>,
    run: (item: Item) => Promise<void>,
): Promise<void> {
    const failures: unknown[] = []
    for (const item of items) {
        await run(item).catch((error: unknown) => failures.push(error))
    }
    if (failures.length > 0) throw failures[0]
}
