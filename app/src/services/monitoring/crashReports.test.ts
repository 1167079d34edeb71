import * as Sentry from "@sentry/react-native"
import { waitFor } from "@testing-library/react-native"
import { reportCrash, startCrashReports } from "./crashReports"
import { scrubEvent } from "./scrubEvent"

test("Sentry starts only with a DSN, and then receives crashes", async () => {
    startCrashReports()
    await new Promise((resolve) => setTimeout(resolve))
    expect(Sentry.init).not.toHaveBeenCalled()

    process.env.EXPO_PUBLIC_SENTRY_DSN = "https://key@sentry.example.test/1"
    startCrashReports()
    delete process.env.EXPO_PUBLIC_SENTRY_DSN
    const crash = new Error("Boom")
    reportCrash(crash, "render")

    await waitFor(() =>
        expect(Sentry.captureException).toHaveBeenCalledWith(crash, {
            tags: { tag: "render" },
        }),
    )
    expect(Sentry.init).toHaveBeenCalledWith(
        expect.objectContaining({ beforeSend: scrubEvent }),
    )
})

test("a report keeps the stack and loses personal data", () => {
    const stacktrace = { frames: [{ function: "draw" }] }
    const event = scrubEvent({
        type: undefined,
        user: { email: "ana@example.test" },
        request: { url: "/app/search?q=psiquiatra" },
        breadcrumbs: [{ message: "Ana" }],
        contexts: { device: { name: "iPhone de Ana", model: "iPhone17,1" } },
        exception: {
            values: [
                {
                    stacktrace,
                    value: "Failed: ana@example.test +52 55 1234 5678, LOPA900517MDFPRN09 eyJhbGc.eyJzaWQ.c2ln /search?q=psiquiatra",
                },
            ],
        },
    })

    expect(JSON.stringify(event)).not.toMatch(/ana|1234|LOPA|eyJ|psiquiatra/i)
    expect(event.exception.values[0]).toEqual({
        stacktrace,
        value: expect.stringMatching(/^Failed: /),
    })
})
