import { embeddedTemplate, TEST_DATABASE_URL } from "./databases"

export default async function setUp() {
    if (!TEST_DATABASE_URL) await embeddedTemplate()
}
