import { useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { gateWrite } from "@shared/libs/writeGate";
import { discardDraft, readDraft, renewSendKey, saveDraft } from "@shared/store/draftStore";
import { ask } from "@shared/store/overlayStore";
import { useServerForm } from "./useServerForm";

/**
 * A server form whose writing is kept on the device, under `draftKey`, until it is sent or discarded.
 * It opens with `blank`, overlaid by the draft and then by `given`. `send(input, sendKey)` creates the
 * thing, and `onSent` gets it. `isBlank(values)` says when there is nothing worth keeping.
 */
export function useDraftForm({
  draftKey,
  purpose,
  blank,
  given,
  isBlank,
  send,
  onSent,
  ...options
}) {
  const navigation = useNavigation();
  const [defaultValues] = useState(() => ({ ...blank, ...readDraft(draftKey)?.values, ...given }));

  const serverForm = useServerForm({
    ...options,
    defaultValues,
    async send(input) {
      const created = await send(input, readDraft(draftKey).sendKey).catch((error) => {
        if (error.code === "already_sent" && readDraft(draftKey)) renewSendKey(draftKey);
        throw error;
      });
      discardDraft(draftKey);
      // The member may have left while it was on its way, and must not be pulled back.
      if (navigation.isFocused()) onSent(created);
    },
  });
  const { watch, getValues } = serverForm;

  useEffect(() => {
    const { unsubscribe } = watch((values, { name }) => {
      if (!name) return;
      if (isBlank(values)) discardDraft(draftKey);
      else saveDraft(draftKey, values);
    });
    return unsubscribe;
  }, [watch, draftKey, isBlank]);

  const submit = () =>
    gateWrite(purpose, () => {
      saveDraft(draftKey, getValues());
      serverForm.submit();
    });

  async function close() {
    const isKept =
      !isBlank(getValues()) &&
      Boolean(readDraft(draftKey)) &&
      (await ask({
        title: "Keep this as a draft?",
        message: "It will be here when you come back.",
        confirmLabel: "Keep draft",
        declineLabel: "Discard",
      }));
    if (isKept === null) return;
    if (!isKept) discardDraft(draftKey);
    navigation.goBack();
  }

  return { ...serverForm, submit, close };
}
