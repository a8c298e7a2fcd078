import type { ReactNode } from "react"
import { usePagedQuery, useRecordCache } from "@/api/queries"
import type { ChecklistTemplate } from "@/api/schema"
import { Button } from "@/components/ui/button"
import { PagedList } from "@/components/ui/paged-list"
import { Chevron, Row } from "@/components/ui/row"
import { Screen } from "@/components/ui/screen"
import { IconTile } from "@/components/ui/tile"
import type { ScreenProps } from "@/lib/routes"
import { formatCount } from "@/lib/text"
import { defineTemplateQuery, templateListQuery } from "./template-queries"

export function TemplatesScreen({ navigation }: ScreenProps<"ChecklistTemplates">): ReactNode {
  const query = usePagedQuery(templateListQuery)
  const cacheRecord = useRecordCache()

  function openTemplate(template: ChecklistTemplate): void {
    cacheRecord(defineTemplateQuery(template.id), template)
    navigation.navigate("ChecklistTemplateForm", { templateId: template.id })
  }

  return (
    <Screen
      title="Templates"
      footer={
        <Button label="New template" onPress={() => navigation.navigate("ChecklistTemplateForm")} />
      }
    >
      <PagedList
        query={query}
        getKey={(template) => template.id}
        renderItem={(template) => (
          <Row
            leading={<IconTile icon="copy-outline" />}
            title={template.name}
            caption={formatCount(template.points.length, "point")}
            trailing={<Chevron />}
            onPress={() => openTemplate(template)}
          />
        )}
        emptyState={{
          icon: "copy-outline",
          title: "No templates yet",
          message: "Write your points once, and start every handover from them.",
        }}
      />
    </Screen>
  )
}
