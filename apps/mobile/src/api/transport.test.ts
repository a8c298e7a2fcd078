import { NetworkError } from "./errors"
import { sendRequest } from "./transport"

const REQUEST_URL = "https://api.invalid/me"

function mockResponse(body: string | null, status: number) {
  globalThis.fetch = async () =>
    new Response(body, { status, headers: { "Content-Type": "application/json" } })
}

test.each(['{"id":"us', ""])("a JSON body truncated to '%s' is a NetworkError", async (body) => {
  mockResponse(body, 200)

  await expect(sendRequest(REQUEST_URL)).rejects.toBeInstanceOf(NetworkError)
})

test("status 204 needs no body", async () => {
  mockResponse(null, 204)

  expect((await sendRequest(REQUEST_URL)).status).toBe(204)
})
