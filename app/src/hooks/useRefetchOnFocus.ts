import { NavigationContext } from "@react-navigation/native"
import { hashKey, type QueryKey } from "@tanstack/react-query"
import { useContext, useEffect } from "react"
import { queryClient } from "../services/api/queryClient"

/** Screens stay mounted beneath others, so coming back must refresh them. */
export function useRefetchOnFocus(queryKey: QueryKey): void {
    const navigation = useContext(NavigationContext)
    const hash = hashKey(queryKey)
    useEffect(
        () =>
            navigation?.addListener("focus", () => {
                void queryClient.refetchQueries(
                    {
                        predicate: (query) => query.queryHash === hash,
                        stale: true,
                        type: "active",
                    },
                    { cancelRefetch: false },
                )
            }),
        [navigation, hash],
    )
}
