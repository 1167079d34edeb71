export { usePreventScreenCapture as useScreenshotBlock } from "expo-screen-capture"
