import ErrorText from "./ErrorText";
import FormScroll from "./FormScroll";
import Header from "./Header";
import KeyboardRoom from "./KeyboardRoom";
import OfflineWriteNote from "./OfflineWriteNote";
import Screen from "./Screen";
import SubmitButton from "./SubmitButton";

/** A screen that is one short form from `useServerForm`, with its button at the foot. */
export default function FormScreen({ title, sendTitle, form, children }) {
  return (
    <Screen>
      <KeyboardRoom>
        <Header title={title} />
        <FormScroll>
          {children}
          <ErrorText message={form.failure} />
          <OfflineWriteNote />
          <SubmitButton form={form} title={sendTitle} />
        </FormScroll>
      </KeyboardRoom>
    </Screen>
  );
}
