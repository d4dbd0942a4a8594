import type { Customer } from "@holdline/core";
import { useTranslation } from "react-i18next";
import { dotted } from "#services/reports/wording.ts";

const NAMED_RESTAURANTS = 2;

/** Gives the line that tells staff whose account this is. */
export function useCustomerWords(): (customer: Customer) => string {
  const { t } = useTranslation();
  return ({ email, restaurants }) => {
    const named = restaurants
      .slice(0, NAMED_RESTAURANTS)
      .map(({ name, role }) => `${name} (${t(`roles.${role}`)})`);
    const others = restaurants.length - named.length;
    return dotted([email, ...named, others > 0 && `+${others}`]);
  };
}
