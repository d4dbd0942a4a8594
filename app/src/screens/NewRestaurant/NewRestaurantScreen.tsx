import { endpoints } from "@holdline/core";
import { useNavigation } from "@react-navigation/native";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
  Button,
  LeaveQuestion,
  Screen,
  Sheet,
  SubmitButton,
  useSchemaForm,
  type IconButtonProps,
} from "#components/index.ts";
import { usePlatform } from "#contexts/ServicesProvider.tsx";
import { useAuth } from "#hooks/useAuth.ts";
import { SignOut } from "#screens/Settings/index.ts";
import { TimezoneField } from "#screens/Setup/index.ts";
import { useRoleOptions } from "#screens/Team/index.ts";
import { PresetForm, type RestaurantBasics } from "./components/PresetForm.tsx";

const schema = endpoints.createRestaurant.body.pick({ name: true, role: true, timezone: true });

export function NewRestaurantScreen(): ReactNode {
  const { t } = useTranslation(["setup", "account"]);
  const navigation = useNavigation();
  const isFirst = useAuth().memberships.length === 0;
  const [basics, setBasics] = useState<RestaurantBasics | null>(null);
  const [requestId] = useState(usePlatform().system.randomId);
  const roles = useRoleOptions(schema.shape.role.unwrap().options);
  const form = useSchemaForm({
    schema,
    defaultValues: {
      name: "",
      role: "manager",
      timezone: new Intl.DateTimeFormat().resolvedOptions().timeZone,
    },
    onSubmit: setBasics,
  });

  // Settings, where Support is kept, opens only inside a restaurant.
  const support: IconButtonProps = {
    icon: "lifebuoy",
    label: t("account:settings.support"),
    onPress: () => navigation.navigate("Support"),
  };
  const footer = (
    <>
      <SubmitButton form={form} label={t("create.next")} />
      <Button
        variant="plain"
        label={t("create.invited")}
        onPress={() => navigation.navigate("JoinRestaurant")}
      />
    </>
  );

  return (
    <SignOut>
      {(signOut) => (
        <Screen
          title={t("create.title")}
          left={isFirst ? support : undefined}
          right={isFirst ? signOut : null}
          footer={footer}
        >
          <form.AppField name="name">
            {(field) => <field.Text label={t("restaurant.name")} kind="name" />}
          </form.AppField>
          <form.AppField name="timezone">
            {(field) => <TimezoneField value={field.state.value} onChange={field.handleChange} />}
          </form.AppField>
          <form.AppField name="role">
            {(field) => <field.Radios label={t("create.role")} options={roles} />}
          </form.AppField>
          <Sheet
            open={basics !== null}
            title={t("create.limits")}
            caption={t("create.limitsHint")}
            onClose={() => setBasics(null)}
          >
            {basics && <PresetForm basics={{ ...basics, requestId }} />}
          </Sheet>
          <LeaveQuestion form={form} />
        </Screen>
      )}
    </SignOut>
  );
}
