export { CourseNoteListScreen as default } from '@/modules/notes/screens/CourseNoteListScreen';
