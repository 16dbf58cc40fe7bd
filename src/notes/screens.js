const ACCESS = {needs: ['noteDrafts'], paid: true};

export const notesScreens = [
  {name: 'Notes', title: 'notes.title', load: () => require('./NotesScreen.js').NotesScreen, ...ACCESS},
  {
    name: 'NoteTemplates',
    title: 'notes.new',
    load: () => require('./NoteTemplatesScreen.js').NoteTemplatesScreen,
    ...ACCESS,
  },
  {name: 'Note', title: 'notes.title', load: () => require('./NoteScreen.js').NoteScreen, ...ACCESS},
];
