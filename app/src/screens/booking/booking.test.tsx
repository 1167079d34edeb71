import {
    actionEndpoint,
    appointmentApi,
    availabilityApi,
    serviceApi,
} from "@avalado/contract/booking/endpoints"
import { bookingErrors } from "@avalado/contract/booking/errors"
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native"
import { answer, refuse } from "../../testing/fakeApi"
import { renderScreen } from "../../testing/renderScreen"

const id = "0190a000-0000-7000-8000-000000000001"
const terms = { priceMxn: 800, durationMin: 60, format: "online" }

// An offset that no phone has stands for zone data that disagrees with the server's.
const slot = (localTime: string, startAt: string) => ({
    startAt,
    endAt: startAt,
    localDate: "2027-07-05",
    localTime,
    localEndTime: "11:00",
    timeZone: "America/Mexico_City",
    utcOffsetMin: -361,
})
const nine = slot("09:00", "2027-07-05T15:00:00.000Z")
const ten = slot("10:00", "2027-07-05T16:00:00.000Z")
const slotList = (...items: object[]) => ({
    items,
    from: "2027-07-01",
    to: "2027-07-14",
    today: "2027-07-01",
    lastDate: "2028-07-01",
})

test("a slot is shown in the server's local time, and a taken one leaves the list", async () => {
    answer(serviceApi.list, {
        items: [{ id, name: "Consulta", ...terms }],
        professional: {
            displayName: "Pablo Pérez",
            profession: "psicologo",
            verifiedState: "pending",
        },
    })
    answer(availabilityApi.slots, slotList(nine, ten))
    const book = refuse(appointmentApi.book, bookingErrors.slot_unavailable)
    await renderScreen("Booking", { params: { professionalId: id } })

    fireEvent.press(await screen.findByRole("radio", { name: "09:00" }))
    expect(screen.getByText("09:00–11:00 (CDMX time)")).toBeOnTheScreen()
    expect(screen.getByText("Not verified")).toBeOnTheScreen()
    answer(availabilityApi.slots, slotList(ten))
    fireEvent.press(screen.getByRole("button", { name: "Confirm booking" }))

    expect(
        await screen.findByText("That time is no longer available"),
    ).toBeOnTheScreen()
    expect(book.mock.calls[0][0].body).toMatchObject({
        serviceId: id,
        startAt: nine.startAt,
        shownTerms: terms,
    })
    await waitFor(() => expect(screen.queryByText("09:00")).toBeNull())
})

test.each([
    [
        "professional",
        "requested",
        false,
        ["Accept", "Decline", "Cancel appointment"],
    ],
    [
        "professional",
        "confirmed",
        true,
        ["Mark completed", "Mark no-show", "Cancel appointment"],
    ],
    ["client", "confirmed", true, ["Cancel appointment"]],
    ["client", "completed", true, ["Write a review"]],
])(
    "the %s of a %s appointment gets the right buttons",
    async (side, state, hasStarted, expected) => {
        answer(appointmentApi.read, {
            ...nine,
            ...terms,
            id,
            side,
            state,
            hasStarted,
            serviceName: "Consulta",
            clientName: "Carla",
            professionalName: "Pablo",
        })
        await renderScreen("Appointment", { params: { appointmentId: id } })
        await screen.findByText("Consulta")
        const labels = screen
            .getAllByRole("button")
            .map(({ props }) => props.accessibilityLabel ?? props["aria-label"])
        expect(labels.filter((label) => label !== "Back")).toEqual(expected)
    },
)

test("a double tap accepts one request, not the one that takes its place", async () => {
    const waiting = ["Ana", "Beto"].map((clientName) => ({
        ...nine,
        ...terms,
        id: clientName,
        clientName,
        side: "professional",
        state: "requested",
        hasStarted: false,
    }))
    answer(appointmentApi.list, () => ({
        items: [...waiting],
        nextCursor: null,
    }))
    const accept = answer(actionEndpoint("accept"), () => waiting.shift())
    await renderScreen("Calendar", {
        params: { view: "pending" },
        user: { isProfessional: true },
    })
    const tap = () =>
        act(async () =>
            fireEvent.press(
                screen.getAllByRole("button", { name: "Accept" })[0],
            ),
        )
    await screen.findByText("Ana")
    const now = jest.spyOn(Date, "now").mockReturnValue(Date.now())

    await tap()
    await waitFor(() => expect(screen.queryByText("Ana")).toBeNull())
    await tap()
    expect(accept).toHaveBeenCalledTimes(1)

    now.mockReturnValue(Date.now() + 1000)
    await tap()
    expect(accept).toHaveBeenCalledTimes(2)
    now.mockRestore()
})
