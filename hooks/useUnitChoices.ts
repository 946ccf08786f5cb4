import { useTranslation } from "react-i18next"

import { useApi } from "./useApi"

/** Every unit as a choice of material, after "" for none. */
export function useUnitChoices(): { value: string; label: string }[] {
  const { t } = useTranslation()
  const units = useApi("courses", {}).data?.courses.flatMap((course) =>
    course.units.map((unit) => ({
      value: unit.id,
      label: `${course.title_ja} ${unit.order}. ${unit.title_ja}`,
    })),
  )
  return [{ value: "", label: t("booking.noMaterial") }, ...(units ?? [])]
}
