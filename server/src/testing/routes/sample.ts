import type { Actor } from "./cast"
import type { Scene } from "./scene"

/** What makes a request valid, beyond its route and its caller. */
export interface Sample {
    params?: Record<string, string>
    query?: Record<string, string>
    /** JSON, or a frame's data. */
    body?: object
    upload?: { purpose: string; bytes: Buffer }
}

/** By the name of their row. The caller is null when nobody is signed in. */
export type Samples = Record<
    string,
    (scene: Scene, caller: Actor | null) => Sample | Promise<Sample>
>

export const PAGE = { limit: "10", cursor: "" }

/** For a route that takes nothing. */
export const bare = () => ({})

/** For a route whose one parameter is the id of something in the scene. */
export const naming =
    (param: string, thingOf: (scene: Scene) => Promise<{ id: string }>) =>
    async (scene: Scene): Promise<Sample> => ({
        params: { [param]: (await thingOf(scene)).id },
    })

/** For a list, which the scene first fills. */
export const listing =
    (fill?: (scene: Scene) => Promise<unknown>, query = {}) =>
    async (scene: Scene): Promise<Sample> => {
        await fill?.(scene)
        return { query: { ...PAGE, ...query } }
    }

/** For a list about the owner. */
export const listingOwner =
    (param: string, fill: (scene: Scene) => Promise<unknown>) =>
    async (scene: Scene): Promise<Sample> => ({
        ...(await listing(fill)(scene)),
        params: { [param]: (await scene.owner()).id },
    })
