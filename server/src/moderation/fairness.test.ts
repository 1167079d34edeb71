import { expect, test } from "vitest"
import { updateUser } from "../accounts/users"
import { at, createPractice } from "../testing/booking"
import { createClient, createStaff } from "../testing/people"
import { ok } from "../testing/requests"
import { useServer } from "../testing/useServer"

const server = useServer()

test("a staff member is not shown the reports about them", async () => {
    const accused = await createStaff(server)
    const note = "Me pidió dinero por aprobar mi cédula"
    await ok(
        (await createClient(server)).post("/reports", {
            targetType: "profile",
            targetId: accused.id,
            reason: "other",
            note,
        }),
    )
    const colleague = await createStaff(server)
    expect((await colleague.get("/staff/reports")).bytes.includes(note)).toBe(
        true,
    )
    expect((await accused.get("/staff/reports")).bytes.includes(note)).toBe(
        false,
    )
})

async function reportReview() {
    const { professional, client, confirm } = await createPractice(server)
    const { id } = await confirm(client, at("09:00"))
    server.clock.set(at("10:00"))
    await ok(professional.post(`/appointments/${id}/complete`))
    const review = await ok(
        client.post(`/appointments/${id}/review`, {
            stars: 1,
            text: "Un texto ofensivo",
        }),
    )
    const report = await ok(
        professional.post("/reports", {
            targetType: "review",
            targetId: review.id,
            reason: "offensive",
        }),
    )
    const staff = await createStaff(server)
    const settle = (action: string) =>
        staff.post(`/staff/reports/${report.id}/${action}`)
    return { professional, client, review, report, settle }
}

test("suspending the author of a reported review takes that review down", async () => {
    const { professional, settle } = await reportReview()
    await ok(settle("suspend"))
    expect(
        await ok(professional.get(`/professionals/${professional.id}/reviews`)),
    ).toMatchObject({ items: [], ratingCount: 0 })
})

test("suspending a deleted author is refused, so their review stays reported", async () => {
    const { client, settle } = await reportReview()
    await ok(client.delete("/me"))
    expect((await settle("suspend")).body.code).toBe("author_deleted")
    expect((await ok(settle("remove"))).state).toBe("actioned")
})

test.each(["remove", "suspend"])(
    "a staff member cannot %s over a review of their own practice",
    async (action) => {
        const { professional, review, report, settle } = await reportReview()
        await updateUser(server.db, professional.id, { role: "staff" })
        const order = { targetType: "review", targetId: review.id, action }
        for (const reply of [
            await professional.post(`/staff/reports/${report.id}/${action}`),
            await professional.post("/staff/actions", order),
        ]) {
            expect(reply.body?.code).toBe("own_matter")
        }
        await ok(settle(action))
    },
)
