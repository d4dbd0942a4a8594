import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
  Banner,
  Button,
  EmptyCard,
  QueryView,
  Screen,
  Section,
  Sheet,
  Text,
  useSheets,
} from "#components/index.ts";
import { useFormat } from "#contexts/LocaleProvider.tsx";
import { usePlatform, useServices } from "#contexts/ServicesProvider.tsx";
import { useAuth, useRestaurantId } from "#hooks/useAuth.ts";
import { useDevices } from "#hooks/useDevices.ts";
import { IDLE_MS } from "#hooks/useIdleLock.ts";
import { PinForm, useTeam } from "#screens/Team/index.ts";
import { DeviceNameForm } from "./components/DeviceNameForm.tsx";
import { DeviceRow } from "./components/DeviceRow.tsx";
import { SharedDevice } from "./components/SharedDevice.tsx";

export function DevicesScreen(): ReactNode {
  const { t } = useTranslation("team");
  const { auth } = useServices();
  const { system } = usePlatform();
  const { person, link } = useAuth();
  const navigation = useNavigation();
  const format = useFormat();
  const id = useRestaurantId();
  const members = useTeam().data?.members;
  const sheets = useSheets<"link" | "pin">();
  const devices = useDevices();

  const me = members?.find(({ userId }) => userId === person?.id);
  const linkedHere = link?.restaurantId === id;
  const reload = () => devices.refetch();

  return (
    <Screen
      title={t("devices.title")}
      onRefresh={devices.refetch}
      footer={
        !link && (
          <Button
            icon="link-variant"
            label={t("devices.link")}
            onPress={() => sheets.open("link")}
          />
        )
      }
    >
      {link && !linkedHere && (
        <Banner tone="cold" title={t("devices.linkedElsewhere", { name: link.restaurantName })} />
      )}
      {linkedHere && me?.hasPin === false && (
        <Banner icon="dialpad" title={t("devices.ownPin")} onPress={() => sheets.open("pin")} />
      )}
      {linkedHere && members?.every((member) => member === me || !member.hasPin) && (
        <Banner
          tone="cold"
          icon="account-group-outline"
          title={t("devices.crewPins")}
          onPress={() => navigation.navigate("Team", undefined, { pop: true })}
        />
      )}
      <QueryView query={devices}>
        {({ shared, personal }) => (
          <>
            <Section title={t("devices.shared")}>
              {shared.length === 0 && (
                <EmptyCard
                  icon="tablet-cellphone"
                  title={t("devices.none")}
                  text={t("devices.noneText")}
                />
              )}
              {shared.map((device) => (
                <SharedDevice key={device.id} device={device} onChanged={reload} />
              ))}
            </Section>
            {personal.length > 0 && (
              <Section title={t("devices.personal")}>
                {personal.map((device) => (
                  <DeviceRow key={device.id} device={device} />
                ))}
              </Section>
            )}
          </>
        )}
      </QueryView>

      <Sheet {...sheets.propsOf("link")} title={t("devices.link")}>
        <Text tone="muted">{t("devices.linkText", { idle: format.duration(IDLE_MS) })}</Text>
        <DeviceNameForm
          name={system.deviceName}
          submitLabel={t("devices.linkConfirm")}
          onSave={(name) => auth.linkDevice(name).then(reload).then(sheets.close)}
        />
      </Sheet>
      <Sheet {...sheets.propsOf("pin")} title={t("pin.new")} caption={me?.name}>
        {me && <PinForm member={me} onDone={sheets.close} />}
      </Sheet>
    </Screen>
  );
}
