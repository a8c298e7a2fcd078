import { CommonActions, useNavigation, useRoute } from "@react-navigation/native"
import { useEffect, useState } from "react"

type ListParams<Params> = { params: Params; revision: number }

/**
 * Returns the params that the route last received, with a `revision` that increases on each receipt.
 * It clears them from the route, so that the same params sent again count as a new receipt.
 */
export function useListParams<Params extends object | undefined>(): ListParams<Params> {
  const navigation = useNavigation()
  const params = useRoute().params as Params
  const [listParams, setListParams] = useState({ params, revision: 0 })

  useEffect(() => {
    if (Object.keys(params ?? {}).length === 0) return
    setListParams(({ revision }) => ({ params, revision: revision + 1 }))
    navigation.dispatch(CommonActions.replaceParams({}))
  }, [params, navigation])

  return listParams
}
