import { useIsMutating, useMutation } from "@tanstack/react-query";
import { useEffect, useRef, useState } from "react";
import { showError } from "@shared/libs/toast";
import { pickMedia, uploadMedia } from "@shared/libs/uploads";
import { gateWrite } from "@shared/libs/writeGate";

const UPLOAD_KEY = ["upload"];

/** A form must not be sent without the picture that is still on its way. */
export const useIsUploading = () => useIsMutating({ mutationKey: UPLOAD_KEY }) > 0;

/** `start(kind, onUploaded)` picks a "photo" or "video" and uploads it. `progress` runs 0 to 1 meanwhile. */
export function useUpload() {
  const [progress, setProgress] = useState(0);
  const aborter = useRef(null);
  const cancel = () => aborter.current?.abort();
  useEffect(() => cancel, []);

  const { mutateAsync, isPending } = useMutation({
    mutationKey: UPLOAD_KEY,
    mutationFn({ kind, asset }) {
      aborter.current = new AbortController();
      setProgress(0);
      return uploadMedia(kind, asset, { onProgress: setProgress, signal: aborter.current.signal });
    },
  });

  const start = (kind, onUploaded) =>
    gateWrite("add a picture", async () => {
      try {
        const asset = await pickMedia(kind);
        if (asset) onUploaded(await mutateAsync({ kind, asset }));
      } catch (error) {
        if (error.code !== "dropped") showError(error);
      }
    });

  return { start, cancel, progress, isUploading: isPending };
}
