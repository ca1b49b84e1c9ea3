import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { Parser } from "htmlparser2";
import { cleanRichText } from "./index.js";

const SEEDED = { seed: 26, numRuns: 400 };
const PHOTO = `/api/media/${"a".repeat(32)}/full`;

const loadUploads = async (ids) => ids.map((id) => ({ id, kind: "photo", width: 4, height: 3 }));
const clean = (html, kind = "post") => cleanRichText(html, { kind, loadUploads });
const htmlOf = async (html, kind) => (await clean(html, kind)).html;

test("scripts, handlers, unsafe links and remote pictures are dropped", async () => {
  const html = `<p onclick="x()">Hi<script>alert(1)</script><img src="https://example.com/a.png" onerror="x()"><a href=" JaVa&#9;Script:x()">there</a></p>`;
  assert.equal(await htmlOf(html), "<p>Hithere</p>");
  await assert.rejects(clean('<img src="https://example.com/a.png">'), /Upload pictures/);
});

test("links and typed markup characters survive", async () => {
  const html = '<p><a href="https://example.com/?a=1&amp;b=2">2 &lt; 3 &amp;amp; 4</a><br>ok</p>';
  const cleaned = await clean(html);
  assert.equal(cleaned.html, html);
  assert.equal(cleaned.excerpt, "2 < 3 &amp; 4 ok");
});

test("our own picture is embedded by its path, with its size", async () => {
  assert.equal(
    await htmlOf(`<img src="https://example.com${PHOTO}" width="9999" onerror="x()">`),
    `<img src="${PHOTO}" width="4" height="3">`,
  );
});

test("text from Google Docs is not bold, and keeps no colours", async () => {
  const pasted = `<b style="font-weight:normal;" id="docs-internal-guid-1"><p><span style="color:#000;font-weight:400">Plain </span><span style="font-weight:700">bold</span></p></b>`;
  assert.equal(await htmlOf(pasted), "<p>Plain <strong>bold</strong></p>");
});

test("only articles keep headings", async () => {
  assert.equal(await htmlOf("<h1>Cast</h1>"), "<p>Cast</p>");
  assert.equal(await htmlOf("<h1>Cast</h1>", "article"), "<h2>Cast</h2>");
});

test("a spoiler is covered, and is in no preview", async () => {
  const cleaned = await clean(`<p>So [spoiler]Mira dies<img src="${PHOTO}">[/spoiler] sad</p>`);
  assert.match(
    cleaned.html,
    /^<p>So <span class="spoiler">Mira dies<\/span><span class="spoiler"><img/,
  );
  assert.equal(cleaned.excerpt, "So [spoiler] sad");
  assert.equal(cleaned.pictureId, null);
});

test("a spoiler holds across paragraphs, partly bold markers and nested blocks, and when left open", async () => {
  const bodies = [
    "<p>[SPOILER]Mira</p><p>dies[/spoiler]</p>",
    "<p>[spo<b>iler]Mira</b> dies[/spoiler]</p>",
    "<p>[spoiler]Mira [spoiler]also[/spoiler] dies</p>",
    '<div><span class="spoiler"><div><div>Mira</div></div>dies</span></div>',
  ];
  for (const body of bodies) assert.equal((await clean(body)).text, "[spoiler]", body);
});

test("an excerpt ends at a word", async () => {
  assert.match((await clean("धुरंधर ".repeat(100))).excerpt, /^(धुरंधर ){21}धुरंधर…$/);
});

test("a body that is short only to the eye is refused", async () => {
  const link = `<a href="https://example.com/${"a".repeat(1900)}">x</a>`;
  for (const body of [
    `x${"\u200B".repeat(300_000)}`,
    `x${" ".repeat(900_000)}x`,
    link.repeat(400),
  ]) {
    await assert.rejects(clean(body), /too much formatting/);
  }
});

test("tens of thousands of markers and tags are handled", async () => {
  assert.equal((await clean(`${"[spoiler]".repeat(100_000)}x`)).text, "[spoiler]");
  const lines = `<span class="spoiler">${"<div>x</div>".repeat(3000)}</span>`;
  assert.equal((await clean(lines)).text, "[spoiler]");
});

const TAGS =
  "p div b i ul li blockquote h2 h3 a span table tr td figure svg math script textarea video".split(
    " ",
  );
const ATTRIBUTES = [
  "",
  ' onclick="x()"',
  ' href="javascript:x()"',
  ' href="https://example.com"',
  ' class="spoiler"',
  ' style="color:red"',
];
const soup = fc
  .array(
    fc.oneof(
      fc
        .tuple(fc.constantFrom(...TAGS), fc.constantFrom(...ATTRIBUTES))
        .map(([tag, attribute]) => `<${tag}${attribute}>`),
      fc.constantFrom(...TAGS).map((tag) => `</${tag}>`),
      fc.constantFrom(
        "[spoiler]",
        "[/spoiler]",
        "<br>",
        "<!--",
        "-->",
        "&lt;",
        "<",
        '"',
        " ",
        "word",
        `<img src="${PHOTO}" onerror="x()">`,
      ),
    ),
    { maxLength: 30, size: "max" },
  )
  .map((pieces) => `Start ${pieces.join("")}`);

test("any markup becomes the safe subset, and cleaning it again changes nothing", async () => {
  const allowed =
    /^(p|br|strong|em|ul|ol|li|blockquote|h2|h3|figure|a href|span class|img src width height)$/;
  await fc.assert(
    fc.asyncProperty(soup, fc.constantFrom("post", "article"), async (html, kind) => {
      const cleaned = await htmlOf(html, kind);
      new Parser({
        onopentag(tag, attributes) {
          assert.match([tag, ...Object.keys(attributes)].join(" "), allowed);
          if (tag === "a") assert.match(attributes.href, /^https:/);
        },
      }).end(cleaned);
      assert.equal(await htmlOf(cleaned, kind), cleaned);
    }),
    SEEDED,
  );
});

test("no nesting lets a spoiler's words out", async () => {
  const wrappers = fc.array(fc.constantFrom("div", "b", "h2", "section", "blockquote", "ul"), {
    maxLength: 4,
  });
  const wrap = (tags, html) => tags.reduce((inner, tag) => `<${tag}>${inner}</${tag}>`, html);
  const covers = fc.constantFrom(
    ['<span class="spoiler">', "</span>"],
    ["[spoiler]", "[/spoiler]"],
  );
  await fc.assert(
    fc.asyncProperty(wrappers, wrappers, covers, async (outer, inner, [start, end]) => {
      const { html, text } = await clean(
        wrap(outer, `Then ${start}${wrap(inner, "secret")}secret${end}`),
      );
      assert.equal(text, "Then [spoiler]");
      assert.equal((await clean(html)).text, text);
    }),
    SEEDED,
  );
});
