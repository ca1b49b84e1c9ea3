import { LIMITS } from "@charcha/contract";
import Search from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";
import Icon from "./Icon";
import IconButton from "./IconButton";
import Input from "./Input";

export default function SearchBox({ label, value, onChange }) {
  return (
    <Input
      label={label}
      placeholder={label}
      value={value}
      onChangeText={onChange}
      maxLength={LIMITS.searchText.max}
      enterKeyHint="search"
      autoCapitalize="none"
      autoCorrect={false}
      before={<Icon as={Search} tone="muted" size={18} />}
      after={
        value !== "" && (
          <IconButton
            icon={X}
            label="Clear search"
            tone="muted"
            size={18}
            onPress={() => onChange("")}
          />
        )
      }
    />
  );
}
