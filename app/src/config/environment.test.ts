test.each([
    ["https://avalado.example/", "10.0.0.7:8081", "https://avalado.example"],
    ["", "10.0.0.7:8081", "http://10.0.0.7:3000"],
    ["", undefined, "http://localhost:3000"],
])("the setting '%s', with Expo at %s, gives %s", (setting, hostUri, url) => {
    process.env.EXPO_PUBLIC_API_URL = setting
    jest.resetModules()
    jest.doMock("expo-constants", () => ({ expoConfig: { hostUri } }))
    expect(require("./environment").SERVER_URL).toBe(url)
    delete process.env.EXPO_PUBLIC_API_URL
})
