/** The count on the Me tab and its Notifications row. */
export function useUnreadNotifications(): number {
    return 0
}
