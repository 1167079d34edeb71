import { eq, sql } from "drizzle-orm"
import { describe, expect, test } from "vitest"
import { updateUser } from "../accounts/users"
import { profiles } from "../profiles/tables"
import { deskOf } from "../testing/credentials"
import { createProfessional, createStaff } from "../testing/people"
import { ok } from "../testing/requests"
import { useServer } from "../testing/useServer"

const server = useServer({
    mode: "real",
    environment: { PUBLIC_URL: "https://avalado.example" },
})
const get = (path: string, headers?: Record<string, string>) =>
    server.anonymous.get(path, headers)

const createListed = (details: Parameters<typeof createProfessional>[1]) =>
    createProfessional(server, {
        verifiedState: "verified",
        publicWebListed: true,
        ...details,
    })

const matches = (text: string, pattern: RegExp) =>
    [...text.matchAll(pattern)].map(([, found]) => found!)
const slugsIn = (page: string) => matches(page, /\/p\/([a-z0-9-]+)/g)
const slugsAt = async (path: string) => slugsIn(await ok(get(path)))

describe("a public profile", () => {
    type Listed = Awaited<ReturnType<typeof createListed>>
    test.each<[string, (person: Listed) => Promise<unknown>]>([
        [
            "unlisted",
            (person) =>
                ok(person.put("/me/listing", { publicWebListed: false })),
        ],
        [
            "unverified",
            ({ id }) =>
                server.db
                    .update(profiles)
                    .set({ verifiedState: "pending" })
                    .where(eq(profiles.userId, id)),
        ],
        [
            "suspended",
            ({ id }) => updateUser(server.db, id, { status: "suspended" }),
        ],
        [
            "deleted",
            ({ id }) => updateUser(server.db, id, { status: "deleted" }),
        ],
    ])("leaves every page at once when %s", async (slug, hide) => {
        const person = await createListed({ slug })
        expect(await ok(person.get("/me/profile"))).toMatchObject({
            publicUrl: `https://avalado.example/p/${slug}`,
            shareUrl: `https://avalado.example/p/${slug}`,
        })
        const page = await get(`/p/${slug}`)
        expect(page.body).toContain("<h1>Pablo Pérez Luna</h1>")
        expect(page.headers.get("cache-control")).toBe("no-store")
        expect(await slugsAt("/")).toEqual([slug])
        expect(await slugsAt("/sitemap.xml")).toEqual([slug])

        await hide(person)
        expect(await get(`/p/${slug}`)).toMatchObject({
            status: 404,
            body: (await get("/p/nadie")).body,
        })
        expect(await slugsAt("/")).toEqual([])
        expect(await slugsAt("/sitemap.xml")).toEqual([])
    })

    test("keeps markup as text, in the page, its tags and its data", async () => {
        const text = `"'></title></script><x-y a=b>&lt;<!--`
        const badge = {
            kind: "license",
            reviewedAt: "2027-01-02T03:00:00Z",
            profession: "psicologo",
            licenseNumber: "1234567",
            institution: text,
            specialty: text,
        } as const
        const person = await createListed({
            slug: "marcado",
            displayName: text,
            bio: text,
            specialties: [text],
            training: [{ degree: text, institution: text, year: 2010 }],
            badges: [badge],
        })
        await ok(
            person.post("/services", {
                name: text,
                priceMxn: 1250.5,
                durationMin: 60,
                format: "online",
            }),
        )
        const page: string = await ok(get("/p/marcado"))
        const escaped =
            "&quot;&#39;&gt;&lt;/title&gt;&lt;/script&gt;&lt;x-y a=b&gt;&amp;lt;&lt;!--"
        expect(page).toContain(`<h1>${escaped}</h1>`)
        expect(page).toContain(`property="og:description" content="${escaped}"`)
        expect(page).toContain("$1,250.50 MXN")
        expect(page).toContain("1 de enero de 2027")
        const [data] = matches(page, /ld\+json">(.*?)<\/script>/gs)
        expect(JSON.parse(data!)).toMatchObject({
            "@type": "Person",
            name: text,
            description: text,
            url: "https://avalado.example/p/marcado",
            hasCredential: [{ identifier: "1234567" }],
            makesOffer: [{ price: 1250.5, itemOffered: { name: text } }],
        })
        const echo = await ok(get(`/?city=${encodeURIComponent(text)}`))
        for (const each of [page, await ok(get("/")), echo])
            expect(each).not.toMatch(/<x-y|<!--/)
    })
})

describe("the front page", () => {
    test("filters by profession and by a place, however they are typed", async () => {
        await createListed({
            slug: "a",
            profession: "abogado",
            city: "14039",
            ratingCount: 2,
        })
        await createListed({
            slug: "b",
            profession: "abogado",
            city: "14120",
            ratingCount: 1,
        })
        await createListed({ slug: "c", profession: "dentista", city: "14039" })
        expect(await slugsAt("/?profession=Abogada&city=")).toEqual(["a", "b"])
        expect(await slugsAt("/?city=14039")).toEqual(["a", "c"])
        expect(await slugsAt("/?city=+GDL&profession=dentista")).toEqual(["c"])
        expect(await slugsAt("/?city=metro-guadalajara")).toEqual([
            "a",
            "b",
            "c",
        ])
        expect(await slugsAt("/?city=jalisco")).toEqual(["a", "b", "c"])
    })

    test("names no specialty that a license does not back", async () => {
        await createListed({
            slug: "declarada",
            profession: "medico",
            specialties: ["Cirugía plástica"],
        })
        const page = await ok(get("/?profession=medico"))
        expect(slugsIn(page)).toEqual(["declarada"])
        expect(page).not.toContain("Cirugía plástica")
    })

    test("keeps the place that it shows, until another is typed", async () => {
        await createListed({ slug: "cholula", city: "21119" })
        expect(await ok(get("/?city=21"))).toMatch(/name="shown"\s+value="21"/)
        expect(await slugsAt("/?city=Puebla")).toEqual([])
        expect(await slugsAt("/?city=Puebla&shown=21")).toEqual(["cholula"])
        expect(await slugsAt("/?city=Tijuana&shown=21")).toEqual([])
    })

    test.each([
        ["city=zzzzzz", "No encontramos ese lugar"],
        ["profession=mago", "Elige una profesión"],
        ["profession=actuario", "Ningún perfil público coincide"],
    ])("explains why %s shows nobody", async (query, message) => {
        const page = await ok(get(`/?${query}`))
        expect(page).toContain(message)
        expect(slugsIn(page)).toEqual([])
    })

    test("pages through equals, each once", async () => {
        const slugs = Array.from({ length: 45 }, (_, at) => `igual-${at}`)
        for (const slug of slugs)
            await createListed({ slug, profession: "contador" })
        const pages: string[][] = []
        for (let path: string | undefined = "/?profession=contador"; path;) {
            const page: string = await ok(get(path.replaceAll("&amp;", "&")))
            pages.push(slugsIn(page))
            path = matches(page, /rel="next"\s+href="([^"]+)"/g)[0]
        }
        expect(pages.map((page) => page.length)).toEqual([20, 20, 5])
        expect(pages.flat().sort()).toEqual(slugs.sort())
    })
})

test("a large directory is split into sitemaps that hold each profile once", async () => {
    await server.db.execute(sql`
        with people as (
            insert into users (id, display_name, terms_accepted_at, created_at)
            select gen_random_uuid(), 'Ana Paz', now(), now() from generate_series(1, 5001)
            returning id)
        insert into profiles (user_id, profession, city, slug, public_web_listed, verified_state, created_at)
        select id, 'biologo', '31050', 'muchos-' || id, true, 'verified', now() from people`)
    const maps = matches(
        await ok(get("/sitemap.xml")),
        /<sitemap><loc>https:\/\/avalado.example([^<]+)/g,
    )
    const mapped = await Promise.all(maps.map(slugsAt))
    const many = mapped.flat().filter((slug) => slug.startsWith("muchos-"))
    expect([maps.length, many.length, new Set(many).size]).toEqual([
        2, 5001, 5001,
    ])

    const boundary = maps[1]!.split("=")[1]!
    await server.db.execute(sql`
        update users set status = 'suspended'
        where id = (select user_id from profiles where slug = ${boundary})`)
    expect(await ok(get("/sitemap.xml"))).not.toContain(boundary)
})

test.each([
    ["/terms", "*", "Términos de uso"],
    ["/privacy", "en-US,es;q=0.5", "Privacy notice"],
    ["/contact", "es-MX,en;q=0.8", "Este servicio lo opera"],
    ["/delete-account", "fr", "mailto:contacto@avalado.example"],
    ["/robots.txt", "*", "Sitemap: https://avalado.example/sitemap.xml"],
])("%s in %s says %s", async (path, language, text) => {
    const page = await ok(get(path, { "accept-language": language }))
    expect(page).toContain(text)
    expect(page).not.toContain("noindex")
})

test("every file that a page names is served", async () => {
    const paths = matches(await ok(get("/")), /(\/site\/[\w.]+)/g)
    const styles = await ok(get(paths.find((path) => path.endsWith(".css"))!))
    const all = new Set([...paths, ...matches(styles, /url\((\/.+?)\)/g)])
    expect(all.size).toBe(4)
    for (const path of all) expect((await get(path)).status).toBe(200)
})

test.each([
    ["/nowhere", 404],
    ["/p/%00", 404],
    ["/?cursor=nonsense", 422],
    ["/?city=a&city=b", 422],
])("a browser gets a page for %s", async (path, status) => {
    const response = await get(path, { accept: "text/html" })
    expect(response.status).toBe(status)
    expect(response.body).toContain("Ir al directorio")
})

test("a license, and not an identity, links to the registry", async () => {
    const person = await createListed({ slug: "con-cedula" })
    await deskOf(await createStaff(server)).verify(person)
    const page = await ok(get("/p/con-cedula"))
    expect(matches(page, /class="lookup" href="(.*?)"/g)).toEqual([
        server.context.settings.REGISTRY_URL,
    ])
})
