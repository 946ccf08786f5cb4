import type { ReactNode } from "react"
import { View } from "react-native"
import { useTranslation } from "react-i18next"

import { Avatar } from "@/components/ui/avatar"
import { Badge } from "@/components/ui/badge"
import { Row } from "@/components/ui/row"
import type { Teacher } from "@/core/contract/teachers"

interface TeacherRowProps {
  teacher: Teacher
  onPress?(): void
  children?: ReactNode
}

export function TeacherRow({ teacher, onPress, children }: TeacherRowProps): ReactNode {
  const { t } = useTranslation()
  const photo = (
    <View className="self-start">
      <Avatar photoUrl={teacher.photo_url} size={64} />
    </View>
  )
  return (
    <Row leading={photo} title={teacher.display_name} onPress={onPress}>
      <View className="my-0.5 flex-row flex-wrap gap-1.5">
        <Badge tone="blue" label={`JLPT ${teacher.jlpt}`} />
        <Badge tone="blue" label={t(`booking.${teacher.accent}`)} />
        {teacher.specialties.map((specialty) => (
          <Badge key={specialty} label={t(`materials.${specialty}`)} />
        ))}
        {teacher.sample && <Badge tone="amber" label={t("common.sample")} />}
      </View>
      {children}
    </Row>
  )
}
