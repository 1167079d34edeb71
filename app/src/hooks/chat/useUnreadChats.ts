/** The count on the Chats tab. */
export function useUnreadChats(): number {
    return 0
}
