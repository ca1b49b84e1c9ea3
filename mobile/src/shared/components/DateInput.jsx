import DateTimePicker from "@react-native-community/datetimepicker";
import { parseISO } from "date-fns/parseISO";
import Calendar from "lucide-react-native/icons/calendar";
import { useState } from "react";
import { View } from "react-native";
import { useTheme } from "@shared/theme/palette";
import { formatDate, toCalendarDate } from "@shared/utils/format";
import Button from "./Button";

/** Chooses a calendar date ("2027-01-26"), or none (null), with the platform's own picker. */
export default function DateInput({ label, value, onChange, earliest }) {
  const { scheme, colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);

  function choose(_event, date) {
    setIsOpen(false);
    onChange(toCalendarDate(date));
  }

  return (
    <>
      <View className="flex-row gap-2">
        <Button
          kind="secondary"
          icon={Calendar}
          title={value ? formatDate(value) : "Choose a date"}
          label={`${label}: ${value ? formatDate(value) : "none"}`}
          onPress={() => setIsOpen(!isOpen)}
          className="flex-1"
        />
        {value && <Button kind="link" title="Clear" onPress={() => onChange(null)} />}
      </View>
      {isOpen && (
        <DateTimePicker
          testID="date-picker"
          display={process.env.EXPO_OS === "ios" ? "inline" : "default"}
          value={value ? parseISO(value) : new Date()}
          minimumDate={earliest && parseISO(earliest)}
          themeVariant={scheme}
          accentColor={colors.accent}
          onValueChange={choose}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
