export { StudyScreen as default } from '@/modules/study/screens/StudyScreen';
