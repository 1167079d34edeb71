import type { PostType, Surface } from "@avalado/contract/posts/rules"
import { createUserStore } from "./createUserStore"

/** The draft's file is kept apart, by `useKeptFile`. */
export interface PostDraft {
    type: PostType
    text: string
    caption: string
    /** The file as the server already has it, so that Retry need not send it again. */
    uploaded: { mediaUrl: string; posterUrl?: string } | null
    /** From pressing Publish until it succeeds. The key makes a retry publish once. */
    attempt: { key: string; surface: Surface } | null
}

export const usePostDraftStore = createUserStore<PostDraft>(
    { name: "postDraft", version: 1 },
    () => ({
        type: "image",
        text: "",
        caption: "",
        uploaded: null,
        attempt: null,
    }),
)
