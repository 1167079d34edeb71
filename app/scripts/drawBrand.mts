// Draws the icons and the splash mark: `npx tsx app/scripts/drawBrand.mts`.
import path from "node:path"
import sharp from "sharp"
import {
    darkTheme as dark,
    lightTheme as light,
} from "../src/config/theme/palettes"

const FOLDER = path.resolve(import.meta.dirname, "../src/assets/brand")
const POINTS = 10

/** A seal with the tick cut out, `share` of the picture wide, on a square of -50 to 50. */
function seal(color: string, share: number): string {
    const corners = Array.from({ length: POINTS * 2 }, (_, at) => {
        const angle = (at * Math.PI) / POINTS
        const radius = at % 2 ? 40 : 47
        return `${radius * Math.cos(angle)},${radius * Math.sin(angle)}`
    })
    return `<g transform="scale(${share})" stroke-linejoin="round" stroke-linecap="round">
        <mask id="seal">
            <polygon points="${corners.join(" ")}" fill="white" stroke="white" stroke-width="6"/>
            <path d="M-20 2 -7 15 21-14" fill="none" stroke="black" stroke-width="9"/>
        </mask>
        <rect x="-50" y="-50" width="100" height="100" fill="${color}" mask="url(#seal)"/>
    </g>`
}

function onDisc({ colors }: typeof light): string {
    return `<circle r="50" fill="${colors.pale}"/>${seal(colors.accent, 0.62)}`
}

async function draw(name: string, size: number, shapes: string): Promise<void> {
    const picture = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="-50 -50 100 100">${shapes}</svg>`
    await sharp(Buffer.from(picture))
        .png({ compressionLevel: 9 })
        .toFile(path.join(FOLDER, `${name}.png`))
}

const { fill, onFill, accent } = light.colors
await draw(
    "icon",
    1024,
    `<rect x="-50" y="-50" width="100" height="100" fill="${fill}"/>${seal(onFill, 0.66)}`,
)
// Android crops this layer to its middle two thirds.
await draw("adaptive", 1024, seal(onFill, 0.46))
await draw("notification", 96, seal(onFill, 0.92))
await draw("favicon", 96, seal(accent, 1))
await draw("splash", 512, onDisc(light))
await draw("splash-dark", 512, onDisc(dark))
