import { once } from "node:events"
import type { AddressInfo } from "node:net"
import { expect } from "@playwright/test"
import { simpleParser } from "mailparser"
import { SMTPServer } from "smtp-server"

export type Mailbox = {
  smtpUrl: string
  /** Waits for an invite or reset mail to `recipient`, and returns its code. */
  waitForCode: (recipient: string) => Promise<string>
  stop: () => Promise<void>
}

/** Returns the code of the invite or reset link in `text`. */
export function extractCode(text: string): string | undefined {
  return text.match(/\/account-link\?code=([\w-]+)/)?.[1]
}

/** Starts an SMTP server on a free loopback port. */
export async function startMailbox(): Promise<Mailbox> {
  const codesByRecipient = new Map<string, string>()
  const smtpServer = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    onData(stream, { envelope }, finishMessage) {
      simpleParser(stream).then(({ text }) => {
        const code = extractCode(text)
        if (code) codesByRecipient.set(envelope.rcptTo[0].address, code)
        finishMessage()
      }, finishMessage)
    },
  })
  const listener = smtpServer.listen(0, "127.0.0.1")
  await once(listener, "listening")

  return {
    smtpUrl: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    async waitForCode(recipient) {
      await expect.poll(() => [...codesByRecipient.keys()]).toContain(recipient)
      return codesByRecipient.get(recipient)
    },
    stop: () => new Promise((resolve) => smtpServer.close(resolve)),
  }
}
