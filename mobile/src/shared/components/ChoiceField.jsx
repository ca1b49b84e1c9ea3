import { useController } from "react-hook-form";
import ChipRow from "./ChipRow";
import Field from "./Field";

/** A form's one choice among `options`. */
export default function ChoiceField({ control, name, label, options }) {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field label={label} error={fieldState.error?.message}>
      <ChipRow
        wraps
        label={label}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
    </Field>
  );
}
