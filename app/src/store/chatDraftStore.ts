import { createUserStore } from "./createUserStore"

/** What was typed and not yet sent, by the other person's id. */
export const useChatDraftStore = createUserStore<{
    drafts: Record<string, string>
}>({ name: "chatDrafts", version: 1 }, () => ({ drafts: {} }))

export function readChatDraft(peerId: string): string {
    return useChatDraftStore.getState().drafts[peerId] ?? ""
}

export function setChatDraft(peerId: string, text: string): void {
    const drafts = { ...useChatDraftStore.getState().drafts, [peerId]: text }
    if (!text) delete drafts[peerId]
    useChatDraftStore.setState({ drafts })
}
