export { NoteListScreen as default } from '@/modules/notes/screens/NoteListScreen';
