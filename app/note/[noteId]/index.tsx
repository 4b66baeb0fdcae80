export { NoteViewScreen as default } from '@/modules/notes/screens/NoteViewScreen';
