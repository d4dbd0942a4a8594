import type { Role } from "@holdline/core";
import { useTranslation } from "react-i18next";
import type { Option } from "#components/index.ts";

export function useRoleOptions(roles: Role[]): Option<Role>[] {
  const { t } = useTranslation(["team", "common"]);
  return roles.map((value) => ({
    value,
    label: t(`common:roles.${value}`),
    caption: t(`duties.${value}`),
  }));
}
