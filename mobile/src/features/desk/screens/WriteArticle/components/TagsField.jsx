import Plus from "lucide-react-native/icons/plus";
import SearchX from "lucide-react-native/icons/search-x";
import X from "lucide-react-native/icons/x";
import { useState } from "react";
import { useController } from "react-hook-form";
import { View } from "react-native";
import { useEntitySearchQuery } from "@features/entities";
import Chip from "@shared/components/Chip";
import Field from "@shared/components/Field";
import LoadState from "@shared/components/LoadState";
import MenuRow from "@shared/components/MenuRow";
import SearchBox from "@shared/components/SearchBox";
import { useSettledValue } from "@shared/hooks/useSettledValue";
import { capitalize, dotted } from "@shared/utils/format";

const MAX_SUGGESTIONS = 6;
const NO_MATCH = {
  icon: SearchX,
  title: "Nothing by that name",
  message: "You can add it from Me. This draft will wait.",
};

function Suggestions({ text, tags, onChoose }) {
  const query = useEntitySearchQuery(text);
  const matches = query.data?.items.filter(({ id }) => !tags.some((tag) => tag.id === id)) ?? [];
  if (matches.length === 0) return <LoadState query={query} empty={NO_MATCH} />;

  return matches
    .slice(0, MAX_SUGGESTIONS)
    .map(({ id, name, type }) => (
      <MenuRow
        key={id}
        title={dotted(name, capitalize(type))}
        trailingIcon={Plus}
        onPress={() => onChoose({ id, name })}
      />
    ));
}

export default function TagsField({ control }) {
  const { value: tags, onChange } = useController({ control, name: "tags" }).field;
  const [text, setText] = useState("");
  const settled = useSettledValue(text.trim());

  function add(tag) {
    onChange([...tags, tag]);
    setText("");
  }

  return (
    <Field label="Tags: their followers get this on Home">
      <View className="flex-row flex-wrap gap-x-2">
        {tags.map((tag) => (
          <Chip
            key={tag.id}
            isFilled
            title={tag.name}
            label={`Remove ${tag.name}`}
            icon={X}
            onPress={() => onChange(tags.filter(({ id }) => id !== tag.id))}
          />
        ))}
      </View>
      <SearchBox label="Find a show, film or person" value={text} onChange={setText} />
      {text !== "" && settled !== "" && <Suggestions text={settled} tags={tags} onChoose={add} />}
    </Field>
  );
}
