import { notificationApi } from "@avalado/contract/notifications/endpoints"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { EmptyState } from "../../components/common/EmptyState"
import { IconButton } from "../../components/common/IconButton"
import { PagedList } from "../../components/common/PagedList"
import { Screen } from "../../components/common/Screen"
import { NoticeRow } from "../../components/features/chat/NoticeRow"
import { useUnreadNotifications } from "../../hooks/chat/useUnreadNotifications"
import { useApiMutation } from "../../hooks/useApiMutation"
import { usePagedQuery } from "../../hooks/usePagedQuery"

export function NotificationsScreen(): ReactElement {
    const { t } = useTranslation("chat")
    const notices = usePagedQuery(notificationApi.list, { query: {} })
    const hasUnread = useUnreadNotifications() > 0
    const readAll = useApiMutation(notificationApi.markAllRead, {
        invalidates: [notificationApi.list, notificationApi.unread],
    })
    const upTo = notices.items[0]?.createdAt

    return (
        <Screen
            title={t("inbox.title")}
            isFixed
            isFlush
            actions={
                hasUnread &&
                !!upTo && (
                    <IconButton
                        icon="check-all"
                        label={t("inbox.readAll")}
                        onPress={() => readAll.run({ body: { upTo } })}
                    />
                )
            }
        >
            <PagedList
                query={notices}
                keyOf={({ id }) => id}
                renderItem={(notice) => <NoticeRow notice={notice} />}
                empty={
                    <EmptyState
                        icon="bell-outline"
                        message={t("inbox.empty")}
                        detail={t("inbox.emptyDetail")}
                    />
                }
            />
        </Screen>
    )
}
