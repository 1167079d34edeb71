import type { ReactNode } from "react"

export interface SheetFrameProps {
    label: string
    isOpen: boolean
    onClose: () => void
    isTall: boolean
    children: ReactNode
}
