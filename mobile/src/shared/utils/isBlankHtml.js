/** Whether an editor's HTML holds neither words nor pictures. Cheap enough to ask at every keystroke. */
export const isBlankHtml = (html) => !/<img|>[^<]*[^<\s]/.test(html);
