import { LIMITS, mediaIdOf, schemas } from "@charcha/contract";
import { editProfile } from "@features/account";
import FormScreen from "@shared/components/FormScreen";
import PhotoField from "@shared/components/PhotoField";
import TextField from "@shared/components/TextField";
import { useServerForm } from "@shared/hooks/useServerForm";
import { useViewer } from "@shared/store/sessionStore";

export default function EditProfileScreen({ navigation }) {
  const { displayName, avatarUrl } = useViewer();
  const form = useServerForm({
    schema: schemas.profileInput,
    defaultValues: { displayName, avatarId: avatarUrl && mediaIdOf(avatarUrl) },
    send: (input) => editProfile(input).then(() => navigation.goBack()),
  });

  return (
    <FormScreen title="Edit profile" sendTitle="Save" form={form}>
      <TextField
        control={form.control}
        name="displayName"
        label="Display name"
        limit={LIMITS.displayName}
      />
      <PhotoField
        control={form.control}
        name="avatarId"
        label="Avatar"
        aspectRatio={1}
        previewClassName="w-32"
      />
    </FormScreen>
  );
}
