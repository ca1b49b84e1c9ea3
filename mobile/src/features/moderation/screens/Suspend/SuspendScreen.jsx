import { LIMITS, schemas } from "@charcha/contract";
import ChoiceField from "@shared/components/ChoiceField";
import FormScreen from "@shared/components/FormScreen";
import SwitchField from "@shared/components/SwitchField";
import TextField from "@shared/components/TextField";
import { useServerForm } from "@shared/hooks/useServerForm";
import { suspendMember } from "../../services/moderatorActions";

const DURATIONS = [
  { value: 1, title: "1 day" },
  { value: 7, title: "1 week" },
  { value: 30, title: "30 days" },
  { value: LIMITS.suspensionDays.max, title: "10 years" },
];

export default function SuspendScreen({ navigation, route }) {
  const form = useServerForm({
    schema: schemas.suspensionInput,
    defaultValues: { reason: "", days: 1, hideRecentPosts: false },
    send: (input) => suspendMember(route.params.id, input).then(() => navigation.goBack()),
  });
  const { control } = form;

  return (
    <FormScreen title="Suspend member" sendTitle="Suspend" form={form}>
      <TextField
        control={control}
        name="reason"
        label="Reason, which they will see"
        limit={LIMITS.moderationReason}
      />
      <ChoiceField control={control} name="days" label="For" options={DURATIONS} />
      <SwitchField
        control={control}
        name="hideRecentPosts"
        title="Also hide their posts and topics of the last 7 days"
      />
    </FormScreen>
  );
}
