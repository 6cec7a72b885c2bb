import swagger from "@fastify/swagger";

export async function addOpenApi(app) {
  await app.register(swagger, {
    openapi: {
      openapi: "3.1.0",
      info: { title: "Lost Pet Map", version: "1" },
      components: {
        securitySchemes: {
          token: { type: "http", scheme: "bearer", bearerFormat: "JWT" },
        },
      },
      security: [{ token: [] }],
    },
    transform: ({ schema, url, route }) => ({
      url,
      schema:
        route.config?.access === "public"
          ? { ...schema, security: [] }
          : schema,
    }),
  });
}
