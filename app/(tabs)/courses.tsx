export { CourseListScreen as default } from '@/modules/courses/screens/CourseListScreen';
