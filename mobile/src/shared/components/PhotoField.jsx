import { mediaPath } from "@charcha/contract";
import ImagePlus from "lucide-react-native/icons/image-plus";
import { useController } from "react-hook-form";
import { useUpload } from "@shared/hooks/useUpload";
import Button from "./Button";
import Field from "./Field";
import Picture from "./Picture";
import UploadProgress from "./UploadProgress";

/** A form's picture. Its value is the upload's id, or null. */
export default function PhotoField({ control, name, label, aspectRatio, previewClassName }) {
  const { field, fieldState } = useController({ control, name });
  const upload = useUpload();

  return (
    <Field label={label} error={fieldState.error?.message}>
      {field.value ? (
        <>
          <Picture
            url={mediaPath(field.value, "card")}
            aspectRatio={aspectRatio}
            alt={label}
            className={previewClassName}
          />
          <Button kind="secondary" title="Remove picture" onPress={() => field.onChange(null)} />
        </>
      ) : (
        <Button
          kind="secondary"
          icon={ImagePlus}
          title="Choose a picture"
          isBusy={upload.isUploading}
          onPress={() => upload.start("photo", ({ id }) => field.onChange(id))}
        />
      )}
      <UploadProgress upload={upload} />
    </Field>
  );
}
