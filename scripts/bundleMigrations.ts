// Combines drizzle-kit's journal and SQL files into one JSON module that Metro and Jest can import.
import { readFileSync, writeFileSync } from "node:fs";
import path from "node:path";

import journal from "@/db/migrations/meta/_journal.json";

const MIGRATIONS_DIRECTORY = "src/db/migrations";

const migrations = Object.fromEntries(
  journal.entries.map((entry) => [
    `m${String(entry.idx).padStart(4, "0")}`,
    readFileSync(path.join(MIGRATIONS_DIRECTORY, `${entry.tag}.sql`), "utf8"),
  ]),
);

writeFileSync(
  path.join(MIGRATIONS_DIRECTORY, "bundle.json"),
  `${JSON.stringify({ journal, migrations }, null, 2)}\n`,
);
