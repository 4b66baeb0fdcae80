export { EditSessionScreen as default } from '@/modules/study/screens/EditSessionScreen';
