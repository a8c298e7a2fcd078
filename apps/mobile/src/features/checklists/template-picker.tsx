import type { ReactNode } from "react"
import { getErrorMessage } from "@/api/errors"
import { usePagedQuery } from "@/api/queries"
import type { ChecklistTemplate } from "@/api/schema"
import { FieldFrame, PickerTrigger } from "@/components/form/field-frame"
import { Banner } from "@/components/ui/banner"
import { TextButton } from "@/components/ui/button"
import { OptionRow } from "@/components/ui/option-row"
import { Sheet } from "@/components/ui/sheet"
import { Skeleton } from "@/components/ui/skeleton"
import { formatCount } from "@/lib/text"
import { useDisclosure } from "@/lib/use-disclosure"
import type { PointList } from "./point-list"
import { templateListQuery } from "./template-queries"

type TemplatePickerProps = {
  value: PointList["template"]
  onChange: (template: ChecklistTemplate | null) => void
}

export function TemplatePicker({ value, onChange }: TemplatePickerProps): ReactNode {
  const disclosure = useDisclosure()
  const {
    data: templates,
    error,
    refetch,
    hasNextPage,
    loadNextPage,
  } = usePagedQuery(templateListQuery)

  function selectTemplate(template: ChecklistTemplate | null): void {
    disclosure.close()
    if (template?.id !== value?.id) onChange(template)
  }

  return (
    <FieldFrame label="Template">
      <PickerTrigger
        label="Template"
        text={value?.name ?? "No template"}
        isPlaceholder={!value}
        icon="chevron-down"
        isActive={disclosure.isOpen}
        isInvalid={false}
        onPress={disclosure.open}
      />
      <Sheet disclosure={disclosure} title="Template">
        <OptionRow
          label="No template"
          caption="Type the points yourself"
          isSelected={!value}
          onPress={() => selectTemplate(null)}
        />
        {templates?.map((template) => (
          <OptionRow
            key={template.id}
            label={template.name}
            caption={formatCount(template.points.length, "point")}
            isSelected={template.id === value?.id}
            onPress={() => selectTemplate(template)}
          />
        ))}
        {hasNextPage && <TextButton label="Load more" onPress={loadNextPage} />}
        {!templates && !error && <Skeleton />}
        {error && (
          <Banner
            icon="alert-circle-outline"
            tint="warning"
            title={getErrorMessage(error)}
            action={{ label: "Retry", onPress: refetch }}
            className="mt-3"
          />
        )}
      </Sheet>
    </FieldFrame>
  )
}
