import { zodResolver } from "@hookform/resolvers/zod";
import { get, useForm } from "react-hook-form";
import { messageOf } from "@shared/libs/ApiError";

/**
 * A form that is checked by the contract's `schema` and handed to `send(input)`. A refusal shows beside
 * the field that it names, or else as `failure`. `onProblem(fieldName)` can bring that field into view.
 */
export function useServerForm({ schema, defaultValues, send, onProblem }) {
  const form = useForm({ resolver: zodResolver(schema), defaultValues });

  const submit = form.handleSubmit(
    async (input) => {
      try {
        await send(input);
      } catch (error) {
        const isOfField = error.field && get(form.getValues(), error.field) !== undefined;
        form.setError(isOfField ? error.field : "root.server", { message: messageOf(error) });
        if (isOfField) onProblem?.(error.field.split(".")[0]);
      }
    },
    (errors) => onProblem?.(Object.keys(errors)[0]),
  );

  const { errors, isSubmitting } = form.formState;
  return { ...form, submit, isSubmitting, failure: errors.root?.server?.message };
}
