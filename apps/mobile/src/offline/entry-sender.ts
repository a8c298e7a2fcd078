import type { Message, MessageSend } from "@/api/schema"
import { type ApiCall, type ApiClient, readData } from "@/api/transport"
import type { QueueEntry, QueueResponse } from "./queue-entry"

/**
 * Sends a message over the socket and resolves to the acknowledged message. It rejects when the
 * socket is not open, on an error frame and after a timeout; the queue then uses HTTP.
 */
export type SocketSender = (message: MessageSend) => Promise<Message>

export type EntrySender = {
  sendEntry: (entry: QueueEntry, photoKeys: string[]) => Promise<QueueResponse>
  setSocketSender: (socketSender: SocketSender | undefined) => void
}

function sendOverHttp(
  api: ApiClient,
  entry: QueueEntry,
  photoKeys: string[],
): ApiCall<QueueResponse> {
  const { id, centerId, recordId } = entry
  const header = { "Idempotency-Key": id }
  switch (entry.kind) {
    case "createTicket": {
      const { premisesLabel: _premisesLabel, ...input } = entry.payload
      return api.POST("/centers/{centerId}/tickets", {
        params: { header, path: { centerId } },
        body: { ...input, id: recordId, photoKeys },
      })
    }
    case "createTicketComment":
      return api.POST("/centers/{centerId}/tickets/{ticketId}/comments", {
        params: { header, path: { centerId, ticketId: recordId } },
        body: { ...entry.payload, id },
      })
    case "createTaskUpdate":
      return api.POST("/centers/{centerId}/tasks/{taskId}/updates", {
        params: { header, path: { centerId, taskId: recordId } },
        body: { ...entry.payload, photoKeys },
      })
    case "setPointResult": {
      const { pointId, ...input } = entry.payload
      return api.PUT("/centers/{centerId}/checklists/{checklistId}/points/{pointId}", {
        params: { header, path: { centerId, checklistId: recordId, pointId } },
        body: { ...input, photoKeys },
      })
    }
    case "finishChecklist":
      return api.POST("/centers/{centerId}/checklists/{checklistId}/finish", {
        params: { header, path: { centerId, checklistId: recordId } },
      })
    case "createMessage":
      return api.POST("/conversations/{conversationId}/messages", {
        params: { header, path: { conversationId: recordId } },
        body: { ...entry.payload, imageKey: photoKeys[0] },
      })
  }
}

export function createEntrySender(api: ApiClient): EntrySender {
  let sendOverSocket: SocketSender | undefined
  return {
    sendEntry(entry, photoKeys) {
      const sendRequest = (): Promise<QueueResponse> =>
        readData(sendOverHttp(api, entry, photoKeys))
      if (entry.kind !== "createMessage" || !sendOverSocket) return sendRequest()
      // Both transports use the entry's id as the idempotency key, so a lost acknowledgement makes no duplicate.
      return sendOverSocket({
        ...entry.payload,
        clientId: entry.id,
        conversationId: entry.recordId,
        imageKey: photoKeys[0],
      }).catch(sendRequest)
    },
    setSocketSender(socketSender) {
      sendOverSocket = socketSender
    },
  }
}
