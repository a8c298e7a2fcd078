import { type QueryClient, useQueryClient } from "@tanstack/react-query"
import { useEffect } from "react"
import { createKeyFilter, refreshQueries } from "@/api/query-refresh"
import type { ServerFrame } from "@/api/schema"
import type { SocketClient } from "@/api/socket-client"
import { useQueueResponse, useSocketSender } from "@/offline/use-queue"
import { cacheMessage } from "./message-cache"

/** The queries whose frames are lost while the socket is closed. */
const LIVE_QUERY_KEYS = ["messages", "conversations", "notifications", "home"]

function applyFrame(queryClient: QueryClient, { type, data }: ServerFrame): void {
  if (type === "message.new") cacheMessage(queryClient, data)
  if (type === "message.new" || type === "conversation.read") {
    void refreshQueries(queryClient, createKeyFilter("conversations"))
  }
  if (type === "unread.count") {
    void refreshQueries(queryClient, { queryKey: [data.centerId, "home"] })
  }
}

/** Keeps conversations, the inbox and the unread badges current, and catches up after each connection. */
export function useLiveMessages(socket: SocketClient): void {
  const queryClient = useQueryClient()
  useSocketSender(socket.sendMessage)
  useQueueResponse("createMessage", (_cache, data) =>
    applyFrame(queryClient, { type: "message.new", data }),
  )
  useEffect(() => socket.onFrame((frame) => applyFrame(queryClient, frame)), [socket, queryClient])
  useEffect(
    () =>
      socket.onOpen(() => {
        for (const key of LIVE_QUERY_KEYS) void refreshQueries(queryClient, createKeyFilter(key))
      }),
    [socket, queryClient],
  )
}
