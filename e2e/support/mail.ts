import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

const MAIL_DIRECTORY = "test-results/mail";

export function readMagicCode(email) {
  const message = readdirSync(MAIL_DIRECTORY)
    .map((fileName) => readFileSync(path.join(MAIL_DIRECTORY, fileName), "utf8"))
    .find((text) => text.includes(`To: ${email}`));
  return message.match(/^Subject: (\d{6})/m)[1];
}
