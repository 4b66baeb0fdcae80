export { InsightsScreen as default } from '@/modules/study/screens/InsightsScreen';
