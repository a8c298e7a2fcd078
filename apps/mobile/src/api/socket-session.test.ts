import { type ApiServer, startApiServer } from "@test/api-server"
import { createFakeTokenStorage } from "@test/fake-adapters"
import { createSession } from "./session"
import { createSessionSocket } from "./socket-session"

let server: ApiServer

beforeEach(async () => {
  server = await startApiServer()
})

afterEach(() => server.stop())

test("a refused access token is refreshed before the socket connects", async () => {
  const { tokens } = await server.createClient("partner1")
  const tokenStorage = createFakeTokenStorage({ ...tokens, accessToken: "expired" })
  const socket = createSessionSocket(createSession(server.url, tokenStorage))

  socket.connect()
  await new Promise<void>((resolve) => socket.onOpen(resolve))
  socket.disconnect()

  expect((await tokenStorage.readTokens()).accessToken).not.toBe("expired")
})
