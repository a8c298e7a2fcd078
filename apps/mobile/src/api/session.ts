import AsyncStorage from "@react-native-async-storage/async-storage"
import { replaceEqualDeep } from "@tanstack/react-query"
import { createStore, type StoreApi } from "zustand"
import { createJSONStorage, persist } from "zustand/middleware"
import type { TokenStorage } from "@/adapters/token-storage"
import type { LoginInput, TokenPair, User } from "./schema"
import { createTokenManager, type SignOutReason, type TokenManager } from "./token-manager"
import {
  type ApiClient,
  createApiClient,
  readData,
  type SendRequest,
  sendRequest,
} from "./transport"

export type SessionState = {
  isRestored: boolean
  user: User | null
  selectedCenterId: string | null
  signOutReason: SignOutReason | null
}

export type Session = {
  apiUrl: string
  store: StoreApi<SessionState>
  api: ApiClient
  /** The client for operations that take no access token. */
  publicApi: ApiClient
  sendAuthorizedRequest: SendRequest
  runAuthorized: TokenManager["runAuthorized"]
  /** Loads the stored user without a request, so that a cold start works offline. */
  restoreUser: () => Promise<void>
  signInWithTokens: (tokens: TokenPair) => Promise<void>
  signInWithPassword: (credentials: LoginInput) => Promise<void>
  /** Stores new tokens for the user who is signed in. */
  replaceTokens: (tokens: TokenPair) => Promise<void>
  signOut: () => Promise<void>
  reloadUser: () => Promise<void>
  selectCenter: (centerId: string) => void
}

const SIGNED_OUT = { user: null, selectedCenterId: null, signOutReason: null }

export function createSession(apiUrl: string, tokenStorage: TokenStorage): Session {
  const store = createStore<SessionState>()(
    persist((): SessionState => ({ ...SIGNED_OUT, isRestored: false }), {
      name: "loggia:session",
      version: 1,
      storage: createJSONStorage(() => AsyncStorage),
      partialize: ({ user, selectedCenterId }) => ({ user, selectedCenterId }),
      skipHydration: true,
    }),
  )
  const publicApi = createApiClient(apiUrl, sendRequest)
  const tokenManager = createTokenManager({
    storage: tokenStorage,
    requestRefresh: (refreshToken) =>
      readData(publicApi.POST("/auth/refresh", { body: { refreshToken } })),
    onRefused: (reason) => {
      if (store.getState().user) void clearSession(reason)
    },
  })
  const sendAuthorizedRequest: SendRequest = (url, options) =>
    tokenManager.runAuthorized((accessToken) =>
      sendRequest(url, {
        ...options,
        headers: { ...options?.headers, Authorization: `Bearer ${accessToken}` },
      }),
    )
  const api = createApiClient(apiUrl, sendAuthorizedRequest)

  async function clearSession(signOutReason: SignOutReason | null): Promise<void> {
    store.setState({ ...SIGNED_OUT, signOutReason })
    await tokenManager.setTokens(null)
  }

  async function signInWithTokens(tokens: TokenPair): Promise<void> {
    await tokenManager.setTokens(tokens)
    store.setState({ user: await readData(api.GET("/me")), signOutReason: null })
  }

  return {
    apiUrl,
    store,
    api,
    publicApi,
    sendAuthorizedRequest,
    runAuthorized: tokenManager.runAuthorized,

    async restoreUser() {
      await store.persist.rehydrate()
      store.setState({ isRestored: true })
      // The iOS keychain outlives an uninstall; tokens without a stored user are from an earlier install.
      if (!store.getState().user) await tokenManager.setTokens(null)
    },

    signInWithTokens,

    signInWithPassword: async (body) =>
      signInWithTokens(await readData(publicApi.POST("/auth/login", { body }))),

    replaceTokens: tokenManager.setTokens,

    async signOut() {
      const tokens = await tokenManager.getTokens()
      await clearSession(null)
      if (!tokens) return
      // Signing out works offline: a refresh token that cannot be revoked expires on the server.
      await publicApi
        .POST("/auth/logout", { body: { refreshToken: tokens.refreshToken } })
        .catch(() => undefined)
    },

    async reloadUser() {
      const user = await readData(api.GET("/me"))
      const currentUser = store.getState().user
      if (currentUser?.id === user.id) store.setState({ user: replaceEqualDeep(currentUser, user) })
    },

    selectCenter: (selectedCenterId) => store.setState({ selectedCenterId }),
  }
}
