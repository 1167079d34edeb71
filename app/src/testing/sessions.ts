import type { Session, User } from "@avalado/contract/accounts/schemas"

export const USER_ID = "00000000-0000-4000-8000-000000000001"

export function sessionOf(user: Partial<User> = {}): Session {
    return {
        accessToken: "access-1",
        refreshToken: "refresh-1",
        user: {
            id: USER_ID,
            authUid: "auth-1",
            email: "carla@example.test",
            phone: null,
            displayName: "Carla Cliente",
            birthDate: "1990-05-17",
            role: "client",
            status: "active",
            termsAccepted: true,
            isProfessional: user.role === "professional",
            language: "en",
            notificationsEnabled: true,
            createdAt: "2027-01-01T12:00:00.000Z",
            ...user,
        },
    }
}
