import { useState } from "react";
import { showError } from "@shared/libs/toast";
import { pickMedia, uploadMedia } from "@shared/libs/uploads";
import { gateWrite } from "@shared/libs/writeGate";

/** `start(kind, onUploaded)` picks a "photo" or "video" and uploads it. `progress` runs 0 to 1 meanwhile. */
export function useUpload() {
  const [progress, setProgress] = useState(null);

  const start = (kind, onUploaded) =>
    gateWrite("add a picture", async () => {
      try {
        const asset = await pickMedia(kind);
        if (!asset) return;
        setProgress(0);
        onUploaded(await uploadMedia(kind, asset, setProgress));
      } catch (error) {
        showError(error);
      } finally {
        setProgress(null);
      }
    });

  return { start, progress, isUploading: progress !== null };
}
