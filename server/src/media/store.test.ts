import { expect, test, vi } from "vitest"
import { Outage } from "../platform/errors"
import { makeImage, upload } from "../testing/media"
import { createClient } from "../testing/people"
import { useServer } from "../testing/useServer"
import { media } from "./tables"

const server = useServer({ environment: { LOG_LEVEL: "silent" } })

test("an upload that the store refuses takes none of its owner's room", async () => {
    const person = await createClient(server)
    vi.spyOn(server.context.storage, "put").mockRejectedValueOnce(new Outage())
    expect((await upload(person, "avatar", await makeImage())).status).toBe(503)
    expect(await server.db.select().from(media)).toMatchObject([
        { state: "released" },
    ])
})
