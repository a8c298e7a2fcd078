import { randomUUID } from "node:crypto"
import AsyncStorage from "@react-native-async-storage/async-storage"
import { type ApiServer, startApiServer, type TestClient } from "@test/api-server"
import { createFakeTokenStorage } from "@test/fake-adapters"
import { createFakePhotoStorage } from "@test/fake-photos"
import { importPhotos, restoreQueue, storeWrites } from "@test/queue-fixtures"
import { waitFor } from "@testing-library/react-native"
import fc from "fast-check"
import { uploadMedia } from "@/api/media"
import { createSession, type Session } from "@/api/session"
import { readData } from "@/api/transport"
import { createEntrySender } from "./entry-sender"
import type { MutationQueue } from "./mutation-queue"
import { getFileNames } from "./photo"
import type { QueueKind, QueueWrite } from "./queue-entry"
import { createQueueStorage } from "./queue-storage"

const FAULTS = [
  "none",
  "requestLost",
  "responseLost",
  "restartBefore",
  "restartAfter",
  "expiredToken",
] as const
type Fault = (typeof FAULTS)[number]
type AppProcess = { isAlive: boolean; queue?: MutationQueue }

const nodeFetch = globalThis.fetch
const photoStorage = createFakePhotoStorage()
const fileNamesByKey = new Map<string, string>()
let server: ApiServer
let admin: TestClient
let session: Session
let pendingFaults: Fault[] = []
let appProcess: AppProcess = { isAlive: true }

beforeAll(async () => {
  server = await startApiServer()
  admin = await server.createClient("admin")
  session = createSession(server.url, createFakeTokenStorage())
  await session.signInWithTokens((await server.createClient("admin")).tokens)
  globalThis.fetch = (url, init) =>
    runStep(appProcess, (fault) => {
      const expiredHeaders = fault === "expiredToken" && { Authorization: "Bearer expired" }
      return nodeFetch(url, { ...init, headers: { ...init.headers, ...expiredHeaders } })
    })
})

afterAll(() => server.stop())

function killProcess(process: AppProcess) {
  process.isAlive = false
  process.queue.stop()
}

/** Runs one request or storage write under the next fault. */
async function runStep<Result>(process: AppProcess, step: (fault: Fault) => Promise<Result>) {
  const fault = pendingFaults.shift() ?? "none"
  if (fault === "restartBefore") killProcess(process)
  if (fault === "requestLost" || !process.isAlive) throw new Error("step did not run")
  const result = await step(fault)
  if (fault === "restartAfter") killProcess(process)
  if (fault === "responseLost" || !process.isAlive) throw new Error("step result was lost")
  return result
}

async function launchProcess() {
  const process: AppProcess = { isAlive: true }
  const storage = createQueueStorage(AsyncStorage, admin.user.id)
  process.queue = await restoreQueue(admin.user.id, {
    photoStorage,
    storage: {
      ...storage,
      writeEntry: (entry) => runStep(process, () => storage.writeEntry(entry)),
      removeEntries: (entries) => runStep(process, () => storage.removeEntries(entries)),
    },
    sendEntry: createEntrySender(session.api).sendEntry,
    async uploadPhoto(file) {
      const { key } = await uploadMedia(session, file, "photo")
      fileNamesByKey.set(key, (file as File).name)
      return key
    },
  })
  appProcess = process
  process.queue.start()
}

async function drainQueue() {
  await launchProcess()
  await waitFor(
    async () => {
      if (!appProcess.isAlive) await launchProcess()
      appProcess.queue.skipRetryDelays()
      expect(appProcess.queue.store.getState().entries.length).toBe(0)
    },
    { interval: 10, timeout: 30_000 },
  ).finally(() => appProcess.queue.stop())
}

async function createRecords() {
  const { api, path } = admin
  const params = { path }
  const [premises] = (await readData(api.GET("/centers/{centerId}/premises", { params }))).items
  const [conversation] = (await readData(api.GET("/centers/{centerId}/conversations", { params })))
    .items
  const { data: task } = await api.POST("/centers/{centerId}/tasks", {
    params,
    body: { type: "operational", title: "Check the pump", dueDate: "2099-01-01" },
  })
  const { data: checklist } = await api.POST("/centers/{centerId}/checklists", {
    params,
    body: { premisesId: premises.id, scheduledDate: "2099-01-01", points: ["Walls", "Floor"] },
  })
  return { ticketId: randomUUID(), task, checklist, conversation }
}

type Records = Awaited<ReturnType<typeof createRecords>>

async function buildWrites(
  { ticketId, task, checklist, conversation }: Records,
  kinds: QueueKind[],
) {
  const pointIds = checklist.points.map(({ id }) => id)
  const writes: QueueWrite[] = []
  for (const [index, kind] of kinds.entries()) {
    const text = `Write ${index}`
    const pointId = kind === "setPointResult" && pointIds.shift()
    const { photoCount, ...write } = {
      createTicket: {
        recordId: ticketId,
        photoCount: 2,
        payload: { category: "other", title: text },
      },
      createTicketComment: { recordId: ticketId, photoCount: 0, payload: { text } },
      createTaskUpdate: { recordId: task.id, photoCount: 2, payload: { notes: text } },
      setPointResult: {
        recordId: checklist.id,
        photoCount: 1,
        payload: { pointId, result: "passed", observation: text },
      },
      finishChecklist: { recordId: checklist.id, photoCount: 0, payload: {} },
      createMessage: { recordId: conversation.id, photoCount: 1, payload: { text } },
    }[kind]
    writes.push({
      ...write,
      kind,
      title: text,
      photos: await importPhotos(photoStorage, photoCount),
    } as QueueWrite)
  }
  return writes
}

function getExpectedState(writes: QueueWrite[]) {
  function describeKind(kind: QueueKind) {
    const kindWrites = writes.filter((write) => write.kind === kind)
    return {
      texts: kindWrites.map(({ title }) => title),
      fileNames: kindWrites.flatMap(({ photos }) => getFileNames(photos)),
    }
  }
  return {
    ticket: describeKind("createTicket"),
    comments: describeKind("createTicketComment"),
    task: describeKind("createTaskUpdate"),
    points: describeKind("setPointResult"),
    messages: describeKind("createMessage"),
    checklistStatus: "completed",
  }
}

async function fetchActualState(records: Records) {
  const { api, centerId } = admin
  const { data: ticket } = await api.GET("/centers/{centerId}/tickets/{ticketId}", {
    params: { path: { centerId, ticketId: records.ticketId } },
  })
  const { data: task } = await api.GET("/centers/{centerId}/tasks/{taskId}", {
    params: { path: { centerId, taskId: records.task.id } },
  })
  const { data: checklist } = await api.GET("/centers/{centerId}/checklists/{checklistId}", {
    params: { path: { centerId, checklistId: records.checklist.id } },
  })
  const { id: conversationId, lastMessage } = records.conversation
  const { data: messages } = await api.GET("/conversations/{conversationId}/messages", {
    params: { path: { conversationId }, query: { after: lastMessage?.sequence ?? 0 } },
  })
  const describeRecords = (rows: [string | string[], string[]][]) => ({
    texts: rows.flatMap(([text]) => text),
    fileNames: rows.flatMap(([, keys]) => keys.map((key) => fileNamesByKey.get(key))),
  })
  return {
    ticket: describeRecords([[ticket.title, ticket.photoKeys]]),
    comments: describeRecords(ticket.comments.map(({ text }) => [text, []])),
    task: describeRecords([[task.notes.match(/Write \d+/g) ?? [], task.photoKeys]]),
    points: describeRecords(checklist.points.map((point) => [point.observation, point.photoKeys])),
    messages: describeRecords(messages.items.map(({ text, imageKey }) => [text, [imageKey]])),
    checklistStatus: checklist.status,
  }
}

test("under random interruptions every write is applied exactly once, in order, with all its photos", async () => {
  const repeatedKinds: QueueKind[] = [
    "createTicketComment",
    "createTaskUpdate",
    "setPointResult",
    "createMessage",
  ]
  const kindOrders = fc.shuffledSubarray([...repeatedKinds, ...repeatedKinds], { minLength: 8 })
  const faultSequences = fc.array(
    fc.oneof(fc.constant<Fault>("none"), fc.constantFrom(...FAULTS)),
    { minLength: 100, maxLength: 100 },
  )

  await fc.assert(
    fc.asyncProperty(kindOrders, faultSequences, async (kinds, faults) => {
      const records = await createRecords()
      const writes = await buildWrites(records, ["createTicket", ...kinds, "finishChecklist"])
      await storeWrites(admin, writes)
      pendingFaults = [...faults]

      await drainQueue()

      expect(await fetchActualState(records)).toEqual(getExpectedState(writes))
    }),
    { seed: 20270310, numRuns: 20, endOnFailure: true },
  )
})
