export { EditNoteScreen as default } from '@/modules/notes/screens/EditNoteScreen';
