import type { ReactElement } from 'react';
import { IconText } from '../../../components/ui';
import type { Note } from '../types';

/** One line for each note. The parent's accessibility label includes their texts. */
export function NoteList({ notes }: { notes: Note[] }): ReactElement {
  return (
    <>
      {notes.map(note => (
        <IconText key={note.text} color="foregroundSecondary" {...note} />
      ))}
    </>
  );
}
