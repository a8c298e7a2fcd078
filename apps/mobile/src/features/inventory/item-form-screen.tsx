import { StackActions, useNavigation } from "@react-navigation/native"
import type { ReactNode } from "react"
import { useApiMutation } from "@/api/queries"
import type { InventoryItem } from "@/api/schema"
import { FieldPair } from "@/components/form/field-frame"
import { FormRecordLoader, FormScreen } from "@/components/form/form-screen"
import { TextField } from "@/components/form/text-field"
import { useAppForm } from "@/components/form/use-app-form"
import type { ScreenProps } from "@/lib/routes"
import { itemSchema, NEW_ITEM_VALUES, toItemFormValues } from "./inventory-forms"
import { createItem, defineItemQuery, updateItem } from "./inventory-queries"

export function ItemFormScreen({ route }: ScreenProps<"InventoryItemForm">): ReactNode {
  const itemId = route.params?.itemId
  if (!itemId) return <ItemForm />
  return (
    <FormRecordLoader title="Edit item" definition={defineItemQuery(itemId)}>
      {(item) => <ItemForm item={item} />}
    </FormRecordLoader>
  )
}

function ItemForm({ item }: { item?: InventoryItem }): ReactNode {
  const navigation = useNavigation()
  const creation = useApiMutation(createItem)
  const update = useApiMutation(updateItem)
  const form = useAppForm({
    schema: itemSchema,
    defaultValues: item ? toItemFormValues(item) : NEW_ITEM_VALUES,
    saveValues: ({ version, quantity, ...body }) =>
      item
        ? update.mutateAsync({ ...body, itemId: item.id, version })
        : creation.mutateAsync({ ...body, quantity }),
    confirmation: "Item saved",
    onSaved: ({ id }) =>
      item
        ? navigation.goBack()
        : navigation.dispatch(StackActions.replace("InventoryItem", { itemId: id })),
  })
  const { control } = form
  const quantityProps = {
    control,
    kind: "decimal",
    placeholder: "0",
    suffix: form.watch("unit").trim(),
  } as const
  return (
    <FormScreen title={item ? "Edit item" : "New item"} form={form} submitLabel="Save item">
      <TextField control={control} name="name" label="Name" placeholder="What is it?" />
      <FieldPair>
        <TextField control={control} name="sku" label="SKU" kind="code" placeholder="Its code" />
        <TextField control={control} name="unit" label="Unit" placeholder="pcs, L, m…" />
      </FieldPair>
      <TextField
        control={control}
        name="location"
        label="Location"
        placeholder="Where is it kept?"
      />
      {!item && (
        <TextField
          {...quantityProps}
          name="quantity"
          label="Opening stock"
          hint="Recorded as the first receipt."
        />
      )}
      <TextField
        {...quantityProps}
        name="minQuantity"
        label="Minimum"
        hint="At or below this, the item is flagged as low."
      />
    </FormScreen>
  )
}
