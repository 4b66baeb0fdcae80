export { SyllabusScreen as default } from '@/modules/courses/screens/SyllabusScreen';
