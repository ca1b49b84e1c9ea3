import tokens from "@shared/theme/tokens.json";

const [size, lineHeight] = tokens.type.article;

/** How writing looks in the editor, which is a web page on phones too. */
export const editorCss = (colors) => `
  .ProseMirror {
    box-sizing: border-box; min-height: 100%; padding: 12px 20px; outline: none; overflow-wrap: anywhere;
    font: ${size}px/${lineHeight}px ${tokens.fonts.regular}, "Noto Sans", system-ui, sans-serif;
    color: ${colors.text}; caret-color: ${colors.accent};
  }
  .ProseMirror p { margin: 0 0 10px; }
  .ProseMirror h2 { margin: 12px 0 8px; font-size: ${tokens.type.title[0]}px; font-weight: 600; }
  .ProseMirror a { color: ${colors.accent}; text-decoration: underline; }
  .ProseMirror ul { list-style: disc; padding-left: 22px; }
  .ProseMirror ol { list-style: decimal; padding-left: 22px; }
  .ProseMirror blockquote { margin: 0; padding-left: 12px; border-left: 2px solid ${colors.accent}; }
  .ProseMirror img { display: block; max-width: 100%; max-height: 320px; margin-bottom: 10px; border-radius: 10px; }
  .ProseMirror img.ProseMirror-selectednode { outline: 2px solid ${colors.accent}; }
  .ProseMirror .is-editor-empty:first-child::before {
    content: attr(data-placeholder); float: left; height: 0; pointer-events: none; color: ${colors.muted};
  }
`;
