import { readFile } from "node:fs/promises"
import { createRequire } from "node:module"
import sharp from "sharp"
import { ICON_PATH, PREVIEW_PATH } from "./layout"
import { SHIELD } from "./parts"
import { FONT_PATH, STYLES, STYLES_PATH } from "./styles"

const FONT_FILE =
    "@fontsource-variable/inter/files/inter-latin-wght-normal.woff2"

const ICON = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-5 -5 34 34" width="512" height="512">
<rect x="-5" y="-5" width="34" height="34" rx="8" fill="#27758A"/>
<path fill="#fff" fill-rule="evenodd" d="${SHIELD}"/></svg>`

interface Asset {
    path: string
    type: string
    load(): string | Promise<Buffer>
}

export const ASSETS: Asset[] = [
    { path: STYLES_PATH, type: "text/css", load: () => STYLES },
    { path: ICON_PATH, type: "image/svg+xml", load: () => ICON },
    {
        path: PREVIEW_PATH,
        type: "image/png",
        load: () => sharp(Buffer.from(ICON)).png().toBuffer(),
    },
    {
        path: FONT_PATH,
        type: "font/woff2",
        load: () => readFile(createRequire(import.meta.url).resolve(FONT_FILE)),
    },
]
