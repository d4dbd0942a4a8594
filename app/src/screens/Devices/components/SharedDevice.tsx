import type { ListedDevice } from "@holdline/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button, ConfirmSheet, Sheet, useSheets } from "#components/index.ts";
import { useServices } from "#contexts/ServicesProvider.tsx";
import { useAuth, useRestaurantId } from "#hooks/useAuth.ts";
import { DeviceNameForm } from "./DeviceNameForm.tsx";
import { DeviceRow } from "./DeviceRow.tsx";

type SharedDeviceProps = { device: ListedDevice; onChanged(): Promise<unknown> };

export function SharedDevice({ device, onChanged }: SharedDeviceProps): ReactNode {
  const { t } = useTranslation(["team", "common"]);
  const { api, auth } = useServices();
  const sheets = useSheets<"edit" | "unlink">();
  const params = { id: useRestaurantId(), deviceId: device.id };
  const isThisOne = useAuth().deviceId === device.id;
  const unlink = () => (isThisOne ? auth.unlinkDevice() : api.unlinkDevice({ params }));

  return (
    <>
      <DeviceRow device={device} onPress={() => sheets.open("edit")} />
      <Sheet {...sheets.propsOf("edit")} title={device.name}>
        <DeviceNameForm
          name={device.name}
          submitLabel={t("common:actions.save")}
          onSave={(name) =>
            api.linkDevice({ params, body: { name } }).then(onChanged).then(sheets.close)
          }
        />
        <Button
          variant="plain"
          tone="danger"
          label={t("devices.unlink")}
          onPress={() => sheets.open("unlink")}
        />
      </Sheet>
      <ConfirmSheet
        {...sheets.propsOf("unlink")}
        title={t("devices.unlinkQuestion", { name: device.name })}
        text={t("devices.unlinkText")}
        confirmLabel={t("devices.unlink")}
        onConfirm={() => unlink().then(onChanged)}
      />
    </>
  );
}
