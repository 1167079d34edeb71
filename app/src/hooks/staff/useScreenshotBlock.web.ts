/** A page cannot block screenshots. */
export const useScreenshotBlock: (key?: string) => void = () => undefined
