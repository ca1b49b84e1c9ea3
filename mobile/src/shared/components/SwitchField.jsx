import { useController } from "react-hook-form";
import SwitchRow from "./SwitchRow";

export default function SwitchField({ control, name, title }) {
  const { field } = useController({ control, name });
  return <SwitchRow title={title} isOn={Boolean(field.value)} onChange={field.onChange} />;
}
