import { ScrollView } from "react-native";

export default function FormScroll({ children }) {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-4 p-5">
      {children}
    </ScrollView>
  );
}
