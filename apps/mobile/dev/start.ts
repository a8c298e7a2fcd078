// Starts the API server and then Expo. Expo gets the terminal, which its QR code and shortcuts need.
import { type ChildProcess, spawn } from "node:child_process"
import { existsSync } from "node:fs"
import path from "node:path"

const ROOT_DIRECTORY = path.resolve(__dirname, "../../..")
const ENV_FILE = path.join(ROOT_DIRECTORY, ".env")

if (existsSync(ENV_FILE)) process.loadEnvFile(ENV_FILE)

let expo: ChildProcess | undefined

// `go run` does not forward signals, so the server gets its own process group, which is signalled whole.
const server = spawn("go", ["run", "./dev"], {
  cwd: path.join(ROOT_DIRECTORY, "apps/api"),
  stdio: ["ignore", "pipe", "inherit"],
  detached: true,
})

function stopProcesses(exitCode: number | null): void {
  process.exitCode ??= exitCode ?? 0
  expo?.kill()
  if (server.pid && server.exitCode === null && server.signalCode === null)
    process.kill(-server.pid, "SIGINT")
}

function startExpo(apiPort: string): ChildProcess {
  return spawn(
    process.execPath,
    [require.resolve("expo/bin/cli"), "start", ...process.argv.slice(2)],
    {
      cwd: __dirname,
      stdio: "inherit",
      // Expo Go on an iPhone needs a signed-in CLI: run `npx expo login`, and set EXPO_OFFLINE=0.
      env: { EXPO_OFFLINE: "1", ...process.env, EXPO_PUBLIC_API_PORT: apiPort },
    },
  ).on("exit", stopProcesses)
}

server.stdout.on("data", (output: Buffer) => {
  process.stdout.write(output)
  const apiPort = output.toString().match(/Loggia API: \S+:(\d+)/)?.[1]
  if (apiPort) expo ??= startExpo(apiPort)
})
server.on("exit", stopProcesses)
for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) process.on(signal, () => stopProcesses(0))
