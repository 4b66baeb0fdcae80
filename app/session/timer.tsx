export { TimerSessionScreen as default } from '@/modules/study/screens/TimerSessionScreen';
