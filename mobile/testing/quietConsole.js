import { format } from "node:util";

// On Android tentap messages its page 200 ms after each render, even if the editor has closed since.
const HARMLESS = "Editor isn't ready yet";

const complaints = [];

function note(...parts) {
  if (parts[0] !== HARMLESS) complaints.push(format(...parts));
}

console.error = note;
console.warn = note;

// Whatever React or a library complains of fails the test that caused it.
afterEach(() => {
  if (complaints.length > 0) throw new Error(complaints.splice(0).join("\n\n"));
});
