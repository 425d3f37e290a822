/** Appends `shortcut` to `note`, on a line of its own unless `note` is blank. */
export function appendNoteShortcut(note, shortcut) {
  return note.trim() === "" ? shortcut : `${note.trimEnd()}\n${shortcut}`;
}
