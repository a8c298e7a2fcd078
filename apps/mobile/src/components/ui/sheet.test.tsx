import { createNavigationContainerRef, NavigationContainer } from "@react-navigation/native"
import { createNativeStackNavigator } from "@react-navigation/native-stack"
import { pressButton } from "@test/user-actions"
import { act, render, screen } from "@testing-library/react-native"
import { View } from "react-native"
import { useDisclosure } from "@/lib/use-disclosure"
import { ActionMenu } from "./action-sheet"
import { ConfirmSheet } from "./confirm-sheet"
import { SheetHost } from "./sheet-host"

const INCLUDE_HIDDEN = { includeHiddenElements: true }
const Stack = createNativeStackNavigator()
const navigationRef = createNavigationContainerRef()

function ItemMenu() {
  const confirmation = useDisclosure()
  return (
    <>
      <ActionMenu
        title="Item actions"
        actions={[{ icon: "archive-outline", label: "Archive", onPress: confirmation.open }]}
      />
      <ConfirmSheet
        disclosure={confirmation}
        title="Archive this item?"
        message="It leaves the list."
        confirmLabel="Archive item"
        onConfirm={jest.fn()}
      />
    </>
  )
}

async function finishAnimations() {
  await act(() => jest.runOnlyPendingTimersAsync())
}

function isStackHiddenFromTalkBack() {
  return screen
    .UNSAFE_queryAllByProps({ importantForAccessibility: "no-hide-descendants" })
    .some((view) => view.findAllByType(ItemMenu).length > 0)
}

beforeEach(async () => {
  jest.useFakeTimers()
  render(
    <NavigationContainer ref={navigationRef}>
      <SheetHost>
        <Stack.Navigator>
          <Stack.Screen name="Inventory" component={ItemMenu} />
          <Stack.Screen name="Sync">{() => <View />}</Stack.Screen>
        </Stack.Navigator>
      </SheetHost>
    </NavigationContainer>,
  )
  await finishAnimations()
  await pressButton("More actions")
})

afterEach(() => jest.useRealTimers())

test("a confirmation opened from an action sheet stays mounted when that sheet unmounts", async () => {
  await pressButton("Archive")
  const initialTitle = screen.getByText("Archive this item?")

  await finishAnimations()

  expect(screen.queryByText("Item actions", INCLUDE_HIDDEN)).toBeNull()
  expect(screen.getByText("Archive this item?") === initialTitle).toBe(true)
})

test("a sheet closes when another screen opens", async () => {
  act(() => navigationRef.navigate("Sync"))
  await finishAnimations()

  expect(screen.queryByText("Item actions", INCLUDE_HIDDEN)).toBeNull()
})

test("an open sheet is modal for VoiceOver", () => {
  expect(screen.getByLabelText("Item actions")).toHaveProp("accessibilityViewIsModal", true)
})

test("screens are hidden from TalkBack only while a sheet is open", async () => {
  expect(isStackHiddenFromTalkBack()).toBe(true)

  await pressButton("Close")

  expect(isStackHiddenFromTalkBack()).toBe(false)
})
