import { chatApi } from "@avalado/contract/chat/endpoints"
import { act, fireEvent, screen } from "@testing-library/react-native"
import * as Notifications from "expo-notifications"
import { receiveMessage } from "../../services/realtime/chatCache"
import { chatQueue } from "../../store/chatQueueStore"
import { answer } from "../../testing/fakeApi"
import { renderScreen } from "../../testing/renderScreen"
import { USER_ID } from "../../testing/sessions"

const peer = {
    userId: "beto",
    displayName: "Beto Ruiz",
    photoUrl: null,
    isProfessional: true,
}
const messageOf = (seq: number) => ({
    id: `id-${seq}`,
    clientId: `client-${seq}`,
    conversationId: "ours",
    seq,
    senderId: peer.userId,
    recipientId: USER_ID,
    text: `Mensaje ${seq}`,
    mediaUrl: null,
    createdAt: "2027-02-01T12:00:00.000Z",
})
const pageOf = (...seqs: number[]) => ({
    items: seqs.map(messageOf),
    nextCursor: null,
})

async function openThread() {
    answer(chatApi.thread, { peer, conversation: null })
    const history = answer(chatApi.threadMessages, pageOf(1))
    await renderScreen("ChatThread", { params: { userId: peer.userId } })
    await screen.findByText("Mensaje 1")
    return history
}

test("a text is queued once, too long a text is kept, and permission is asked once", async () => {
    await openThread()
    const field = screen.getByLabelText("Message")
    const send = () =>
        act(async () =>
            fireEvent.press(screen.getByRole("button", { name: "Send" })),
        )

    fireEvent.changeText(field, "x".repeat(4002))
    await send()
    expect(screen.getByText(/Remove 2 or split/)).toBeOnTheScreen()
    expect(field.props.value).toHaveLength(4002)
    expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled()

    for (const text of [" Hola ", "Adiós"]) {
        fireEvent.changeText(field, text)
        await send()
        await send()
    }
    expect(chatQueue.read().map(({ text }) => text)).toEqual(["Hola", "Adiós"])
    expect(screen.getAllByText("Queued")).toHaveLength(2)
    expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1)
})

test("a live message needs no request, and one after a gap reads the thread again", async () => {
    const history = await openThread()
    act(() =>
        [2, 2].forEach((seq) => receiveMessage(messageOf(seq), peer.userId)),
    )
    expect(await screen.findAllByText("Mensaje 2")).toHaveLength(1)
    expect(history).toHaveBeenCalledTimes(1)

    history.mockReturnValue(pageOf(4, 3, 2, 1))
    act(() => receiveMessage(messageOf(4), peer.userId))
    expect(await screen.findByText("Mensaje 3")).toBeOnTheScreen()
})
