import { defineTexts } from "../defineTexts"

export const media = defineTexts({
    es: {
        denied: {
            camera: "Avalado no tiene permiso para usar la cámara. Actívalo en los ajustes de tu teléfono para tomar la foto o el video.",
            library:
                "Avalado no tiene permiso para ver tus fotos. Actívalo en los ajustes de tu teléfono para elegir un archivo.",
        },
        openSettings: "Abrir ajustes",
        pdf: "Documento PDF",
        pdfFailed: "No pudimos mostrar el PDF aquí.",
        openInBrowser: "Abrir en el navegador",
        openInTab: "Abrir en otra pestaña",
    },
    en: {
        denied: {
            camera: "Avalado is not allowed to use the camera. Turn it on in your phone's settings to take the photo or video.",
            library:
                "Avalado is not allowed to see your photos. Turn it on in your phone's settings to choose a file.",
        },
        openSettings: "Open settings",
        pdf: "PDF document",
        pdfFailed: "We could not show the PDF here.",
        openInBrowser: "Open in the browser",
        openInTab: "Open in a new tab",
    },
})
