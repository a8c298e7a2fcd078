import type { Contract, operations } from "@/api/schema"
import type { TestClient } from "./api-server"

export const SAMPLE_PDF = "%PDF-1.4\n1 0 obj\n<< /Type /Catalog >>\nendobj\n%%EOF\n"

/** Returns the summary of the first sample contract that matches `query`. */
export async function findContract(
  { api, path }: TestClient,
  query: operations["listContracts"]["parameters"]["query"] = { q: "Fern Books" },
): Promise<Contract> {
  return (await api.GET("/centers/{centerId}/contracts", { params: { path, query } })).data.items[0]
}
