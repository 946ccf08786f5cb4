import type { FastifyDynamicSwaggerOptions } from "@fastify/swagger"
import { jsonSchemaTransform } from "fastify-type-provider-zod"
import * as z from "zod"

import type { RouteName } from "@/core/contract/routes"

const BINARY = z.string().meta({ format: "binary" })
const REFUSAL = z.object({ reason: z.string(), message: z.string() }).describe("A refusal")
const PICTURE = { 200: { content: { "image/jpeg": { schema: BINARY } } } }
const UPLOAD = { consumes: ["multipart/form-data"], body: z.object({ photo: BINARY }) }

/** The contract, with what no route validates: refusals, pictures and the upload's form. */
export const OPENAPI: FastifyDynamicSwaggerOptions = {
  openapi: {
    info: { title: "Online Vietnamese Lessons", version: "1" },
    components: { securitySchemes: { bearer: { type: "http", scheme: "bearer" } } },
  },
  transform: ({ schema, ...route }) =>
    jsonSchemaTransform({
      ...route,
      schema: {
        ...schema,
        ...(schema.operationId === ("uploadPhoto" satisfies RouteName) && UPLOAD),
        response: { ...(schema.response ?? PICTURE), "4xx": REFUSAL },
      },
    }),
}
