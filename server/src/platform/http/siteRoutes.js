import { sql } from "kysely";
import { z } from "zod";

export const siteRoutes = [
  {
    route: "GET /health",
    summary: "Whether the server can reach its database",
    access: "anyone",
    answer: z.strictObject({ status: z.literal("ok") }),
    async handle(site) {
      await sql`select 1`.execute(site.db);
      return { status: "ok" };
    },
  },
  {
    route: "GET /openapi.json",
    summary: "This document",
    access: "anyone",
    answer: z.looseObject({ openapi: z.string() }),
    handle: (_site, request) => request.server.swagger(),
  },
];
