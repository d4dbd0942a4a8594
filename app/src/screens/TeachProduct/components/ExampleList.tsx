import type { ProductExample } from "@holdline/core";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Badge, ConfirmSheet, IconButton, Photo, Row, Section } from "#components/index.ts";
import { useFormat } from "#contexts/LocaleProvider.tsx";
import { usePhotoSource } from "#hooks/usePhotoSource.ts";

type ExampleListProps = { examples: ProductExample[]; onRemove(id: string): Promise<void> };

const doubt = ({ standing }: ProductExample) => Number(standing === "doubtful");

export function ExampleList({ examples, onRemove }: ExampleListProps): ReactNode {
  const { t } = useTranslation(["teach", "common"]);
  const [removing, setRemoving] = useState<ProductExample | null>(null);
  const doubtfulFirst = [...examples].sort((one, other) => doubt(other) - doubt(one));

  return (
    <>
      {examples.length > 0 && (
        <Section title={t("photos", { count: examples.length })} caption={t("newestKept")}>
          {doubtfulFirst.map((example) => (
            <ExampleRow key={example.id} {...example} onRemove={() => setRemoving(example)} />
          ))}
        </Section>
      )}
      <ConfirmSheet
        open={removing !== null}
        title={t("remove.title")}
        text={t(`remove.${removing?.source ?? "taught"}`)}
        confirmLabel={t("common:actions.remove")}
        onConfirm={() => removing && onRemove(removing.id)}
        onClose={() => setRemoving(null)}
      />
    </>
  );
}

function ExampleRow({
  photoKey,
  source,
  at,
  standing,
  onRemove,
}: ProductExample & { onRemove(): void }): ReactNode {
  const { t } = useTranslation("teach");
  const when = useFormat().dateTime(at);
  const photo = usePhotoSource(photoKey);
  return (
    <Row
      leading={<Photo source={photo} size={72} />}
      title={t(`source.${source}`)}
      caption={when}
      trailing={
        <IconButton
          icon="trash-can-outline"
          label={t("remove.label", { when })}
          onPress={onRemove}
        />
      }
    >
      {standing === "learned" ? null : (
        <Badge
          label={t(`standing.${standing}`)}
          tone={standing === "doubtful" ? "amber" : "muted"}
        />
      )}
    </Row>
  );
}
