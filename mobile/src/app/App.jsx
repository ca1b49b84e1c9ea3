import AppFrame from "./components/AppFrame";
import RootStack from "./navigation/RootStack";
import Providers from "./Providers";
import { useStartup } from "./useStartup";

export default function App() {
  if (!useStartup()) return null;
  return (
    <Providers>
      <AppFrame>
        <RootStack />
      </AppFrame>
    </Providers>
  );
}
