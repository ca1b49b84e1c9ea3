import { useController } from "react-hook-form";
import Field from "./Field";
import Input from "./Input";

/** A form's text input, with its label and error. */
export default function TextField({ control, name, label, hidesLabel, ...props }) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });

  return (
    <Field label={hidesLabel ? null : label} error={error?.message}>
      <Input
        ref={ref}
        label={label}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        isInvalid={Boolean(error)}
        {...props}
      />
    </Field>
  );
}
