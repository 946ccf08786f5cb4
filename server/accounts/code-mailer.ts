import { createTransport } from "nodemailer"

import type { Settings } from "@/server/settings"

export type CodeMailer = (address: string, code: string) => Promise<void>

function codeLetter(code: string): string {
  return [
    `ログインコード: ${code}`,
    "10分以内にアプリで入力してください。お心当たりがない場合は、このメールを破棄してください。",
    "",
    `Your sign-in code is ${code}.`,
    "Enter it in the app within 10 minutes. If you did not ask for it, ignore this message.",
  ].join("\n")
}

/** Sends by SMTP. A demo without SMTP_URL prints the code instead. */
export function createCodeMailer({ SMTP_URL, MAIL_FROM }: Settings): CodeMailer {
  if (!SMTP_URL) return async (address, code) => console.log(`Sign-in code for ${address}: ${code}`)
  const transport = createTransport(SMTP_URL)
  return async (address, code) => {
    await transport.sendMail({
      from: MAIL_FROM,
      to: { name: "", address },
      subject: "ログインコード / Your sign-in code",
      text: codeLetter(code),
    })
  }
}
