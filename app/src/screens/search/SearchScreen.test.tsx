import { getPlace } from "@avalado/contract/places/endpoints"
import {
    countByPlace,
    searchProfessionals,
} from "@avalado/contract/search/endpoints"
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native"
import { answer } from "../../testing/fakeApi"
import { renderScreen } from "../../testing/renderScreen"

const MERIDA = {
    id: "31050",
    kind: "municipality",
    name: "Mérida",
    state: "Yuc.",
    label: "Mérida, Yuc.",
}

function resultsOf(...names: string[]) {
    return {
        items: names.map((displayName) => ({
            userId: displayName,
            displayName,
            photoUrl: null,
            profession: "medico",
            specialties: ["Urología", "Cardiología"],
            city: MERIDA.id,
            cityName: MERIDA.label,
            verifiedState: "unverified",
            badges: [],
            ratingAvg: 4.5,
            ratingCount: 2,
            matchedSpecialty: { name: "Cardiología", isBacked: false },
        })),
        nextCursor: null,
        total: names.length,
        verifiedTotal: 0,
        city: null,
        searchedFor: null,
        cityInText: null,
        loosenings: [],
    }
}

const type = (text: string) =>
    fireEvent.changeText(screen.getByLabelText(/Name, profession/), text)

test("results follow typing, and a late answer is dropped", async () => {
    let answerLate: ((results: object) => void) | undefined
    answer(searchProfessionals, ({ query }) =>
        query.q === "ana"
            ? new Promise((resolve) => (answerLate = resolve))
            : resultsOf(query.q ? "Eva Nava" : "Luis Pech"),
    )
    await renderScreen("Search")
    expect(await screen.findByText("Luis Pech")).toBeOnTheScreen()

    type("ana")
    await waitFor(() => expect(answerLate).toBeDefined())
    type("eva")
    expect(await screen.findByText("Eva Nava")).toBeOnTheScreen()
    await act(async () => answerLate!(resultsOf("Ana Ruiz")))

    expect(screen.queryByText("Ana Ruiz")).toBeNull()
    expect(screen.getByText("Doctor · Cardiology")).toBeOnTheScreen()
    expect(screen.getByText("Not verified")).toBeOnTheScreen()
})

test("the picked city and the toggle go into one search", async () => {
    const searched = answer(searchProfessionals, resultsOf("Luis Pech"))
    answer(getPlace, MERIDA)
    answer(countByPlace, { items: [{ ...MERIDA, count: 7 }], nextCursor: null })
    await renderScreen("Search", { params: { q: "pech" } })

    fireEvent.press(
        await screen.findByRole("button", { name: "Choose a city" }),
    )
    fireEvent.press(
        await screen.findByRole("radio", { name: /7 professionals/ }),
    )
    expect(
        await screen.findByLabelText("Remove Mérida, Yuc."),
    ).toBeOnTheScreen()
    fireEvent.press(screen.getByRole("switch", { name: "Verified only" }))

    await waitFor(() =>
        expect(searched.mock.lastCall[0].query).toMatchObject({
            q: "pech",
            city: MERIDA.id,
            verified: true,
        }),
    )
})
