import { NavigationContext } from "@react-navigation/native"
import { useContext, useEffect } from "react"

/** Closes an overlay when its screen loses focus, so that it does not cover the target of a link. */
export function useCloseOnBlur(isOpen: boolean, close: () => void): void {
  const navigation = useContext(NavigationContext)
  useEffect(() => {
    if (isOpen) return navigation?.addListener("blur", close)
  }, [isOpen, navigation, close])
}
