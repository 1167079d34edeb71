import { errorBodySchema } from "@avalado/contract/core/errors"
import { UPLOAD_PATH, uploadSchema } from "@avalado/contract/media/schemas"
import { MEDIA_PREFIX } from "@avalado/contract/media/urls"
import multipart from "@fastify/multipart"
import type { FastifyInstance } from "fastify"
import type { Context } from "../platform/context"
import type { Feature } from "../platform/feature"
import { eraseFilesOf, sweepMedia } from "./erase"
import { serveFile } from "./serve"
import { discardRest, receiveUpload } from "./uploads"

// A file's limit depends on its type, so `spool` enforces it.
const FORM_LIMITS = { fileSize: Infinity, files: 1, fields: 5, fieldSize: 200 }

async function addUploadRoute(
    http: FastifyInstance,
    context: Context,
): Promise<void> {
    await http.register(multipart, { limits: FORM_LIMITS })
    http.post(
        UPLOAD_PATH,
        {
            config: { access: "member" },
            schema: {
                summary: "Upload a file: multipart `purpose`, then `file`",
                security: [{ bearer: [] }],
                response: { 201: uploadSchema, "4xx": errorBodySchema },
            },
        },
        async (request, reply) => {
            try {
                const ownerId = request.caller!.id
                const upload = await receiveUpload(context, ownerId, request)
                return reply.status(201).send(upload)
            } finally {
                discardRest(request.raw)
            }
        },
    )
}

export const mediaFeature: Feature = {
    async setUp({ http }, context) {
        // In a scope of its own, so that no other route accepts multipart.
        await http.register((scope) => addUploadRoute(scope, context))
        http.get<{ Params: { name: string } }>(
            `${MEDIA_PREFIX}:name`,
            {
                config: { access: "public" },
                schema: { summary: "An avatar, a post's file or a chat image" },
            },
            ({ params }, reply) =>
                serveFile(context, MEDIA_PREFIX + params.name, reply),
        )
        context.hooks.add({
            accountErased: (tx, { userId }) =>
                eraseFilesOf(tx, context.storage, userId),
        })
    },
    sweeps: { sweepMedia },
}
