import NoteEditorScreen from './NoteEditorScreen.jsx';

export default {NoteEditor: NoteEditorScreen};
