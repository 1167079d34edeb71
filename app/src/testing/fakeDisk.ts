// Stands in for expo-file-system.

/** Each file's content by its path, such as `cache/ImagePicker/1.jpg`. */
export const disk = new Map<string, string>()
/** Called with the file's content and the library's upload options. */
export const sendUpload = jest.fn()

export const Paths = { document: "documents", cache: "cache" }
export const UploadType = { BINARY_CONTENT: 0, MULTIPART: 1 }

export class File {
    uri: string
    constructor(...parts) {
        this.uri = parts.map((part) => part.uri ?? part).join("/")
    }
    get paths() {
        return [...disk.keys()].filter((path) =>
            `${path}/`.startsWith(`${this.uri}/`),
        )
    }
    get name() {
        return this.uri.split("/").at(-1)
    }
    get exists() {
        return this.paths.length > 0
    }
    get size() {
        return disk.get(this.uri).length
    }
    create() {}
    list() {
        const names = this.paths.map(
            (path) => path.slice(this.uri.length + 1).split("/")[0],
        )
        return [...new Set(names)].map((name) => new File(this, name))
    }
    open() {
        const bytes = Buffer.from(disk.get(this.uri))
        return { readBytes: (length) => bytes.subarray(0, length), close() {} }
    }
    delete() {
        this.paths.forEach((path) => disk.delete(path))
    }
    async move(target) {
        disk.set(target.uri, disk.get(this.uri))
        this.delete()
    }
    upload(_url, options) {
        return sendUpload(disk.get(this.uri), options)
    }
}

export { File as Directory }
