import { useNavigation } from "@react-navigation/native"
import type { ReactNode } from "react"
import { useApiMutation, useRecordCache, useRecordQuery } from "@/api/queries"
import type { InventoryItem } from "@/api/schema"
import { ChipField } from "@/components/form/chip-field"
import { FormRecordLoader, FormScreen } from "@/components/form/form-screen"
import { FormSubject } from "@/components/form/form-subject"
import { SelectField } from "@/components/form/select-field"
import { TextField } from "@/components/form/text-field"
import { useAppForm } from "@/components/form/use-app-form"
import { toChoiceOptions } from "@/lib/options"
import type { ScreenProps } from "@/lib/routes"
import { joinCaption } from "@/lib/text"
import { useIdempotencyKey } from "@/lib/use-idempotency-key"
import { BalancePreview } from "./balance-preview"
import { movementSchema } from "./inventory-forms"
import { createMovement, defineItemQuery } from "./inventory-queries"
import { itemOptions } from "./item-options"
import { MOVEMENT_TYPES } from "./stock"

const TITLE = "Stock movement"
const TYPE_OPTIONS = toChoiceOptions(MOVEMENT_TYPES)

export function MovementFormScreen({ route }: ScreenProps<"StockMovementForm">): ReactNode {
  const itemId = route.params?.itemId
  if (!itemId) return <MovementForm />
  return (
    <FormRecordLoader title={TITLE} definition={defineItemQuery(itemId)}>
      {(item) => <MovementForm fixedItem={item} />}
    </FormRecordLoader>
  )
}

/** Without `fixedItem` the form has an item picker. */
function MovementForm({ fixedItem }: { fixedItem?: InventoryItem }): ReactNode {
  const navigation = useNavigation()
  const creation = useApiMutation(createMovement)
  const cacheRecord = useRecordCache()
  const idempotencyKey = useIdempotencyKey()
  const form = useAppForm({
    schema: movementSchema,
    defaultValues: {
      itemId: fixedItem ? itemOptions.toOption(fixedItem) : null,
      type: "issue",
      quantity: "",
      reason: "",
    },
    saveValues: (values) => creation.mutateAsync({ ...values, idempotencyKey }),
    errorFields: { insufficient_stock: "quantity" },
    confirmation: (movement) => `${MOVEMENT_TYPES[movement.type].label} recorded`,
    onSaved: () => navigation.goBack(),
  })
  const { control } = form
  const [selection, type, quantityText] = form.watch(["itemId", "type", "quantity"])
  const item = useRecordQuery(defineItemQuery(selection?.id ?? ""), {
    enabled: selection !== null,
  }).data
  const { hint, reasonPlaceholder } = MOVEMENT_TYPES[type]

  return (
    <FormScreen title={TITLE} form={form} submitLabel="Save movement">
      {fixedItem ? (
        <FormSubject
          icon="cube-outline"
          title={fixedItem.name}
          caption={joinCaption(fixedItem.sku, fixedItem.location)}
        />
      ) : (
        <SelectField
          control={control}
          name="itemId"
          label="Item"
          placeholder="Choose an item"
          source={itemOptions}
          onSelect={(selected) => selected && cacheRecord(defineItemQuery(selected.id), selected)}
        />
      )}
      <ChipField control={control} name="type" label="Type" options={TYPE_OPTIONS} hint={hint} />
      <TextField
        control={control}
        name="quantity"
        label={type === "adjustment" ? "Counted quantity" : "Quantity"}
        kind="decimal"
        placeholder="0"
        suffix={item?.unit}
      />
      {item && <BalancePreview item={item} type={type} quantityText={quantityText} />}
      <TextField control={control} name="reason" label="Reason" placeholder={reasonPlaceholder} />
    </FormScreen>
  )
}
