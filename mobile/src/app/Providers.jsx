import { QueryClientProvider } from "@tanstack/react-query";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import RichTextProvider from "@shared/components/richText/RichTextProvider";
import { queryClient } from "@shared/libs/queryClient";
import ThemeScope from "@shared/theme/ThemeScope";

export default function Providers({ children }) {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <KeyboardProvider>
        <QueryClientProvider client={queryClient}>
          <ThemeScope>
            <RichTextProvider>{children}</RichTextProvider>
          </ThemeScope>
        </QueryClientProvider>
      </KeyboardProvider>
    </SafeAreaProvider>
  );
}
