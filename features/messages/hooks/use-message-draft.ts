import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import { z } from 'zod';

import { useDraftStorage, useInitialDraft } from '@/shared/forms';

const draftSchema = z.object({ id: z.string(), text: z.string() });

type MessageDraft = z.infer<typeof draftSchema>;

/** Unchanged text keeps its id, so sending it again after a lost response stores it once. */
function createDraft(text: string): MessageDraft {
  return { id: randomUUID(), text };
}

/** The unsent text of a thread. It survives leaving the screen and a restart. */
export function useMessageDraft(assignmentId: string) {
  const name = `message-draft:${assignmentId}`;
  const storage = useDraftStorage(draftSchema);
  const storedDraft = useInitialDraft(storage, name)?.draft;
  const [editedDraft, setEditedDraft] = useState<MessageDraft>();

  useEffect(() => {
    if (!editedDraft) return;
    void (editedDraft.text === '' ? storage.remove(name) : storage.write(name, editedDraft));
  }, [storage, name, editedDraft]);

  return {
    draft: editedDraft ?? storedDraft,
    setText: (text: string) => setEditedDraft(createDraft(text)),

    /** Removes the sent text, and keeps whatever was typed while the request was pending. */
    async removeSentText(sentText: string) {
      setEditedDraft((current) => {
        const text = current?.text ?? sentText;
        return createDraft(text.startsWith(sentText) ? text.slice(sentText.length) : text);
      });
      // The screen may be closed by now, and then the effect no longer runs.
      if ((await storage.read(name))?.text === sentText) await storage.remove(name);
    },
  };
}
