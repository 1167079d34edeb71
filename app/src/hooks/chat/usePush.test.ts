import { notificationApi } from "@avalado/contract/notifications/endpoints"
import type { Notice } from "@avalado/contract/notifications/schemas"
import { act, renderHook, waitFor } from "@testing-library/react-native"
import * as Notifications from "expo-notifications"
import { localPush } from "../../services/push/localPush"
import { endSession, startSession } from "../../store/sessionStore"
import { answer } from "../../testing/fakeApi"
import { sessionOf } from "../../testing/sessions"
import { usePush } from "./usePush"

const notice: Notice = {
    id: "notice-1",
    kind: "appointment_confirmed",
    subjectId: "appointment-1",
    actorId: "beto",
    actorName: "Beto Ruiz",
    isRead: false,
    createdAt: "2027-02-01T12:00:00.000Z",
}

test("a push shows only with permission, follows the switch, and is cleared at sign-out", async () => {
    const register = answer(notificationApi.registerDevice)
    const unregister = answer(notificationApi.unregisterDevice)
    await startSession(sessionOf())
    const { rerender } = renderHook(usePush, { initialProps: true })
    await waitFor(() => expect(register).toHaveBeenCalledTimes(1))

    await act(async () => localPush.fire(notice))
    expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled()

    jest.mocked(Notifications.getPermissionsAsync).mockResolvedValueOnce({
        granted: true,
    } as never)
    await act(async () => localPush.fire(notice))
    const [[{ content }]] = jest.mocked(Notifications.scheduleNotificationAsync)
        .mock.calls
    expect(content).toEqual({
        title: "Appointment confirmed",
        body: "Beto Ruiz confirmed your appointment.",
        data: notice,
    })

    rerender(false)
    await waitFor(() => expect(unregister).toHaveBeenCalledTimes(1))
    jest.mocked(Notifications.dismissAllNotificationsAsync).mockClear()
    await endSession()
    expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalledTimes(1)
})
