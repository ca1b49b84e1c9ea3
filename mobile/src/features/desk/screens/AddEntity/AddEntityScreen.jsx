import { ENTITY_TYPES, LIMITS, schemas } from "@charcha/contract";
import { useController, useWatch } from "react-hook-form";
import { z } from "zod";
import { useAddEntity } from "@features/entities";
import ChoiceField from "@shared/components/ChoiceField";
import Composer from "@shared/components/Composer";
import DateInput from "@shared/components/DateInput";
import Field from "@shared/components/Field";
import FormScroll from "@shared/components/FormScroll";
import PhotoField from "@shared/components/PhotoField";
import TextField from "@shared/components/TextField";
import { useDraftForm } from "@shared/hooks/useDraftForm";
import { capitalize } from "@shared/utils/format";

const TYPE_OPTIONS = ENTITY_TYPES.map((value) => ({ value, title: capitalize(value) }));

// Other names are typed on one line.
const schema = schemas.entityInput.extend({ aliases: z.string() });

const hasRelease = (type) => type === "movie" || type === "show";
const isBlank = ({ name, aliases, imageId }) => `${name}${aliases}`.trim() === "" && !imageId;

const toInput = ({ aliases, releaseDate, ...fields }) => ({
  ...fields,
  aliases: aliases.split(",").filter((alias) => alias.trim() !== ""),
  releaseDate: hasRelease(fields.type) ? releaseDate : null,
});

function ReleaseDateField({ control }) {
  const { field, fieldState } = useController({ control, name: "releaseDate" });
  if (!hasRelease(useWatch({ control, name: "type" }))) return null;
  return (
    <Field label="Release date (optional)" error={fieldState.error?.message}>
      <DateInput label="Release date" value={field.value} onChange={field.onChange} />
    </Field>
  );
}

export default function AddEntityScreen({ navigation }) {
  const addEntity = useAddEntity();
  const form = useDraftForm({
    draftKey: "entity",
    purpose: "add a page",
    schema,
    blank: { type: "show", name: "", aliases: "", releaseDate: null, imageId: null },
    isBlank,
    send: (fields, sendKey) => addEntity(toInput(fields), sendKey),
    onSent: ({ type, id }) => navigation.replace("Entity", { type, id }),
  });
  const { control } = form;

  return (
    <Composer title="New page and forum" sendTitle="Add" form={form}>
      <FormScroll>
        <ChoiceField control={control} name="type" label="Kind" options={TYPE_OPTIONS} />
        <TextField
          control={control}
          name="name"
          label="Name"
          limit={LIMITS.entityName}
          autoCapitalize="words"
        />
        <TextField
          control={control}
          name="aliases"
          label="Other names, with commas between (optional)"
        />
        <ReleaseDateField control={control} />
        <PhotoField
          control={control}
          name="imageId"
          label="Picture (optional)"
          aspectRatio={1}
          previewClassName="w-32"
        />
      </FormScroll>
    </Composer>
  );
}
