import { LIMITS } from "@charcha/contract";
import { endOfDay } from "date-fns/endOfDay";
import { parseISO } from "date-fns/parseISO";
import ChartBar from "lucide-react-native/icons/chart-bar";
import Plus from "lucide-react-native/icons/plus";
import X from "lucide-react-native/icons/x";
import { useWatch } from "react-hook-form";
import Button from "@shared/components/Button";
import ChoiceField from "@shared/components/ChoiceField";
import DateInput from "@shared/components/DateInput";
import ErrorText from "@shared/components/ErrorText";
import Field from "@shared/components/Field";
import FormScroll from "@shared/components/FormScroll";
import IconButton from "@shared/components/IconButton";
import Notice from "@shared/components/Notice";
import TextField from "@shared/components/TextField";
import { toCalendarDate } from "@shared/utils/format";

const CHOICES = [
  { value: false, title: "One option" },
  { value: true, title: "Several options" },
];

export default function PollFields({ form: { control, setValue, formState } }) {
  const poll = useWatch({ control, name: "poll" });
  const change = (name, value) => setValue(name, value, { shouldValidate: formState.isSubmitted });

  if (!poll) {
    const add = {
      title: "Add a poll",
      onPress: () => setValue("poll", { options: ["", ""], multi: false, closesAt: null }),
    };
    return (
      <Notice
        icon={ChartBar}
        title="Ask the forum"
        message="Your title is the question. Each member gets one vote."
        action={add}
      />
    );
  }

  const { options, closesAt } = poll;
  const errors = formState.errors.poll;
  const removeOption = (place) =>
    change(
      "poll.options",
      options.filter((_, other) => other !== place),
    );

  return (
    <FormScroll>
      {options.map((_, place) => (
        <TextField
          key={place}
          control={control}
          name={`poll.options.${place}`}
          label={`Option ${place + 1}`}
          limit={LIMITS.pollLabel}
          after={
            options.length > LIMITS.pollOptions.min && (
              <IconButton
                icon={X}
                label={`Remove option ${place + 1}`}
                tone="muted"
                size={18}
                onPress={() => removeOption(place)}
              />
            )
          }
        />
      ))}
      <ErrorText message={errors?.options?.root?.message ?? errors?.options?.message} />
      {options.length < LIMITS.pollOptions.max && (
        <Button
          kind="secondary"
          icon={Plus}
          title="Add an option"
          onPress={() => setValue("poll.options", [...options, ""])}
        />
      )}
      <ChoiceField control={control} name="poll.multi" label="Voters choose" options={CHOICES} />
      <Field label="Last day to vote (optional)" error={errors?.closesAt?.message}>
        <DateInput
          label="Last day to vote"
          value={closesAt && toCalendarDate(parseISO(closesAt))}
          earliest={toCalendarDate(new Date())}
          onChange={(day) => change("poll.closesAt", day && endOfDay(parseISO(day)).toISOString())}
        />
      </Field>
      <Button kind="link" title="Remove the poll" onPress={() => change("poll", null)} />
    </FormScroll>
  );
}
