import type { CSSProperties, ReactElement } from "react"

/** Expo's image measures itself and redraws as it loads, which a list that follows typing cannot afford. */
export function AvatarPhoto({ url }: { url: string }): ReactElement {
    const look: CSSProperties = {
        position: "absolute",
        inset: 0,
        background: `url(${JSON.stringify(url)}) center / cover`,
    }
    return <div style={look} />
}
