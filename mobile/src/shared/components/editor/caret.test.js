import { completeMention, mentionBeingTyped } from "./caret";

const paragraph = (text) => ({
  type: "paragraph",
  content: text ? [{ type: "text", text }] : undefined,
});
const docOf = (...content) => ({ type: "doc", content });
const at = (position) => ({ from: position, to: position });

test.each([
  ["hello @ir", "ir"],
  ["(@", ""],
  ["write to pr@ira", null],
  ["example.com/@ira", null],
  ["@ira and then", null],
])("at the end of %j, the name being typed is %j", (text, typed) => {
  expect(mentionBeingTyped(docOf(paragraph(text)), at(1 + text.length))).toBe(typed);
});

test("positions count the edges of earlier blocks and pictures", () => {
  const list = {
    type: "bulletList",
    content: [{ type: "listItem", content: [paragraph("@dev here")] }],
  };
  const doc = docOf(paragraph(""), { type: "image" }, list);

  expect(mentionBeingTyped(doc, at(10))).toBe("dev");
  expect(completeMention(at(10), "dev", "dev_k")).toEqual({
    replacements: [{ from: 7, to: 10, text: "dev_k " }],
    caret: 13,
  });
});
