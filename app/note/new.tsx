export { NewNoteScreen as default } from '@/modules/notes/screens/NewNoteScreen';
