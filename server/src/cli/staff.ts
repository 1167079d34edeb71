import { emailInput } from "@avalado/contract/accounts/schemas"
import { addStaff, removeStaff, resetStaff } from "../accounts/staff"
import { type Context, openContext } from "../platform/context"
import { OperatorError } from "../platform/errors"
import { realSettings, type ServeFlags } from "./serve"

type StaffCommand = (typedEmail: string, flags: ServeFlags) => Promise<void>

function staffCommand(
    act: (context: Context, email: string) => Promise<string>,
): StaffCommand {
    return async (typedEmail, flags) => {
        const { data: email } = emailInput.safeParse(typedEmail)
        if (!email) throw new OperatorError(`"${typedEmail}" is not an email.`)
        const context = await openContext(realSettings(flags))
        try {
            console.log(await act(context, email))
        } finally {
            await context.database.close()
        }
    }
}

function handOver(email: string, password: string): string {
    return `${email} is staff, and is signed out everywhere.
Password: ${password}
Hand it over privately. The next sign-in sets up an authenticator app.`
}

export const addStaffCommand = staffCommand(async (context, email) =>
    handOver(email, await addStaff(context, email)),
)

export const resetStaffCommand = staffCommand(async (context, email) =>
    handOver(email, await resetStaff(context, email)),
)

export const removeStaffCommand = staffCommand(async (context, email) => {
    await removeStaff(context, email)
    return `${email} is no longer staff, and is signed out everywhere.`
})
