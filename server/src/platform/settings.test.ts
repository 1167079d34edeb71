import { expect, test } from "vitest"
import { readSettings } from "./settings"

test.each([
    [{ PORT: "abc" }, "PORT: expected a whole number from 0 to 65535"],
    [{ PORT: "70000" }, "PORT: expected a whole number from 0 to 65535"],
    [
        { DATABASE_URL: "mysql://ana:secreto@db/x" },
        "DATABASE_URL: expected a postgres:// address",
    ],
    [{ AVALADO_SECRET: "secreto" }, "AVALADO_SECRET: expected 32 characters"],
    [
        { PUBLIC_URL: "https://example.test/avalado" },
        "PUBLIC_URL: expected no path",
    ],
    [{ AVALADO_SECRET: "secreto".padEnd(40) }, "expected 32 characters"],
    [{ PUBLIC_URL: "example.test" }, /https:\/\/ address$/],
    [{ SMTP_URL: "smtp:secreto" }, "SMTP_URL: expected an smtp://"],
    [{ TRUST_PROXY: "true" }, "TRUST_PROXY: expected the proxies' addresses"],
    [{ TRUST_PROXY: "0.0.0.0/0" }, "TRUST_PROXY"],
    [
        { LEGAL_DIR: "/nowhere" },
        "LEGAL_DIR: expected a folder with terms.es.md",
    ],
    [
        { SMTP_URL: "smtp://ana:secreto@mail" },
        "MAIL_FROM: needed with SMTP_URL; PUBLIC_URL: needed",
    ],
    [
        { SMS_GATEWAY_URL: "https://ana:secreto@sms.test" },
        "use SMS_GATEWAY_TOKEN",
    ],
    [{ S3_SECRET_ACCESS_KEY: "secreto" }, "S3_BUCKET: needed with"],
])("%j is refused in one line that holds no value", (environment, message) => {
    const read = () => readSettings("real", environment)
    expect(read).toThrow(message)
    expect(read).not.toThrow(/secreto|\n/)
})

test("spaces do not count, empty values are unset ones, and the defaults stay on loopback", () => {
    expect(
        readSettings("real", {
            PORT: " ",
            HOST: "127.0.0.1\r",
            SMTP_URL: "",
            TRUST_PROXY: "loopback, 10.0.0.0/8",
        }),
    ).toMatchObject({
        PORT: 3000,
        HOST: "127.0.0.1",
    })
})
