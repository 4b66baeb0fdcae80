export { NoteDraftScreen as default } from '@/modules/notes/screens/NoteDraftScreen';
