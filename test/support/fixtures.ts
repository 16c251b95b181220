import { readFileSync } from "node:fs";
import path from "node:path";

export const readFixture = (relativePath: string) =>
  Uint8Array.from(readFileSync(path.join(__dirname, "../fixtures", relativePath)));
