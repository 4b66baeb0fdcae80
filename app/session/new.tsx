export { NewSessionScreen as default } from '@/modules/study/screens/NewSessionScreen';
