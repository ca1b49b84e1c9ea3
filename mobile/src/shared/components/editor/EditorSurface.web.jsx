import { lazy, Suspense } from "react";
import Skeleton from "../Skeleton";

// Most visits only read, so the editor's script is fetched when it is first needed.
const BrowserEditor = lazy(() => import("./BrowserEditor"));

export default function EditorSurface(props) {
  return (
    <Suspense fallback={<Skeleton shape="text" />}>
      <BrowserEditor {...props} />
    </Suspense>
  );
}
