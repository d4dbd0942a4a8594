import { useEffect, useRef, useState } from "react";
import { z } from "zod";
import { usePlatform, useServices } from "#contexts/ServicesProvider.tsx";
import { bestEffort } from "#services/oneAtATime.ts";

/** Each edit takes a new id, so only a retry of the very same text counts as the same message. */
const draftSchema = z.object({ id: z.string(), text: z.string() });
export type Draft = z.infer<typeof draftSchema>;

type DraftControl = {
  draft: Draft | undefined;
  type(text: string): void;
  /** Settles once what was typed is on the disk. */
  written(): Promise<unknown>;
  clear(sent: Draft): void;
};

/** Kept on the phone, since a shared device locks itself and a failed send may be left for later. */
export function useDraft(authorId: string, threadId: string): DraftControl {
  const { db } = useServices();
  const { system } = usePlatform();
  const [draft, setDraft] = useState<Draft>();
  const writing = useRef<Promise<unknown>>(undefined);
  const key = `support draft ${authorId} ${threadId}`;

  useEffect(() => {
    const loading = db.use(({ values }) => values.get(key, draftSchema));
    void bestEffort(loading.then((kept) => setDraft((typed) => typed ?? kept)));
  }, [db, key]);

  useEffect(() => {
    if (draft) writing.current = bestEffort(db.use(({ values }) => values.set(key, draft)));
  }, [db, key, draft]);

  return {
    draft,
    type: (text) => setDraft({ id: system.randomId(), text }),
    written: async () => writing.current,
    // What was typed while it was on its way stays.
    clear: (sent) =>
      setDraft((latest) =>
        latest?.text.startsWith(sent.text)
          ? { ...latest, text: latest.text.slice(sent.text.length) }
          : latest,
      ),
  };
}
