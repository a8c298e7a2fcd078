import { onlineManager } from "@tanstack/react-query"
import createClient, { type Client } from "openapi-fetch"
import { ApiError, NetworkError } from "./errors"
import type { paths } from "./schema"

export type RequestOptions = {
  method?: string
  headers?: Record<string, string>
  body?: string | FormData
  timeoutMs?: number
}

/** Sends a request and rejects with ApiError or NetworkError unless it succeeds. */
export type SendRequest = (url: string, options?: RequestOptions) => Promise<Response>

export type ApiClient = Client<paths>

/** The pending result of an ApiClient call. */
export type ApiCall<Data> = Promise<{ data?: Data }>

const DEFAULT_TIMEOUT_MS = 15_000

/** Sends a request without credentials, and records whether the server is reachable. */
export const sendRequest: SendRequest = async (url, options = {}) => {
  const { status, contentType, text } = await fetchText(url, options).catch((cause: unknown) => {
    onlineManager.setOnline(false)
    throw new NetworkError("request received no response", { cause })
  })
  const isProblem = contentType.startsWith("application/problem+json")
  const isGatewayError = status >= 500 && !isProblem
  onlineManager.setOnline(!isGatewayError)

  if (isGatewayError) throw new NetworkError(`gateway responded with status ${status}`)
  if (isProblem) throw new ApiError(JSON.parse(text))
  if (status >= 400) {
    throw new ApiError({
      status,
      code: "unexpected_response",
      title: "The server refused the request.",
    })
  }
  return new Response(text || null, { status })
}

/** Reads the whole body, so that the timeout covers a response that stalls halfway. */
async function fetchText(
  url: string,
  { timeoutMs = DEFAULT_TIMEOUT_MS, ...init }: RequestOptions,
): Promise<{ status: number; contentType: string; text: string }> {
  const controller = new AbortController()
  const timer = setTimeout(() => controller.abort(), timeoutMs)
  try {
    const response = await fetch(url, { ...init, signal: controller.signal })
    const contentType = response.headers.get("Content-Type") ?? ""
    const text = await response.text()
    // On Android, Expo's fetch resolves with a partial body when the connection drops; parsing detects it.
    if (contentType.includes("json") && response.status !== 204) JSON.parse(text)
    return { status: response.status, contentType, text }
  } finally {
    clearTimeout(timer)
  }
}

export function createApiClient(apiUrl: string, send: SendRequest): ApiClient {
  return createClient<paths>({
    baseUrl: apiUrl,
    fetch: async (request) =>
      send(request.url, {
        method: request.method,
        headers: Object.fromEntries(request.headers.entries()),
        body: (await request.text()) || undefined,
      }),
  })
}

/** Returns the response body of a call. A failed call has already rejected. */
export async function readData<Data>(call: ApiCall<Data>): Promise<Data> {
  return (await call).data as Data
}
