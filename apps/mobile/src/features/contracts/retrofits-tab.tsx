import { useNavigation } from "@react-navigation/native"
import type { ReactNode } from "react"
import { View } from "react-native"
import { type PagedQueryState, useRecordCache } from "@/api/queries"
import type { Retrofit } from "@/api/schema"
import { Button, TextButton } from "@/components/ui/button"
import { ListFallback } from "@/components/ui/paged-list"
import { Row } from "@/components/ui/row"
import { IconTile } from "@/components/ui/tile"
import { formatDate } from "@/lib/dates"
import { defineRetrofitQuery } from "./contract-queries"
import { RETROFIT_STATUSES } from "./contract-status"
import { DocumentRow } from "./document-row"

function describeRetrofit({ contractor, startDate, endDate }: Retrofit): string {
  const period = endDate
    ? `${formatDate(startDate)} to ${formatDate(endDate)}`
    : `From ${formatDate(startDate)}`
  return contractor ? `${contractor}\n${period}` : period
}

function RetrofitRow({ retrofit }: { retrofit: Retrofit }): ReactNode {
  const { navigate } = useNavigation()
  const cacheRecord = useRecordCache()
  const { id: retrofitId, contractId } = retrofit
  return (
    <>
      <Row
        leading={<IconTile icon="hammer-outline" />}
        title={retrofit.description}
        caption={describeRetrofit(retrofit)}
        status={RETROFIT_STATUSES[retrofit.status]}
        onPress={() => {
          cacheRecord(defineRetrofitQuery(contractId, retrofitId), retrofit)
          navigate("RetrofitForm", { contractId, retrofitId })
        }}
      />
      <View className="pl-14">
        {retrofit.files.map((file) => (
          <DocumentRow key={file.key} file={file} />
        ))}
      </View>
    </>
  )
}

type RetrofitsTabProps = { contractId: string; query: PagedQueryState<Retrofit> }

export function RetrofitsTab({ contractId, query }: RetrofitsTabProps): ReactNode {
  const { navigate } = useNavigation()
  const action = { label: "Add retrofit", onPress: () => navigate("RetrofitForm", { contractId }) }
  if (!query.data?.length) {
    return (
      <ListFallback
        query={query}
        emptyState={{
          icon: "hammer-outline",
          title: "No retrofits",
          message: "Keep a record of building work on this unit.",
          action,
        }}
      />
    )
  }
  return (
    <>
      {query.data.map((retrofit) => (
        <RetrofitRow key={retrofit.id} retrofit={retrofit} />
      ))}
      {query.hasNextPage && <TextButton label="Load more" onPress={query.loadNextPage} />}
      <Button {...action} icon="add" variant="secondary" className="mt-4" />
    </>
  )
}
