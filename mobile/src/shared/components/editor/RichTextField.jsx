import { useState } from "react";
import { useController } from "react-hook-form";
import ErrorText from "../ErrorText";
import EditorSurface from "./EditorSurface";
import EditorToolbar from "./EditorToolbar";

/** A form's rich text. It fills the room that it is given, with its toolbar at the bottom. */
export default function RichTextField({ control, name, isArticle = false, ...props }) {
  const { field, fieldState } = useController({ control, name });
  const [initialHtml] = useState(field.value);

  return (
    <>
      <ErrorText message={fieldState.error?.message} className="px-5 pt-2" />
      <EditorSurface
        initialHtml={initialHtml}
        hasHeadings={isArticle}
        onChange={field.onChange}
        renderToolbar={(editor) => <EditorToolbar {...editor} isArticle={isArticle} />}
        {...props}
      />
    </>
  );
}
