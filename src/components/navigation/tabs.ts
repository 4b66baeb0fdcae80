import type { IconName } from '@/components/ui/Icon';

type TabDefinition = { routeName: string; label: string; icon: IconName; selectedIcon: IconName };

export const TABS: readonly TabDefinition[] = [
  { routeName: 'index', label: 'Dashboard', icon: 'home-outline', selectedIcon: 'home' },
  { routeName: 'courses', label: 'Courses', icon: 'library-outline', selectedIcon: 'library' },
  {
    routeName: 'timetable',
    label: 'Timetable',
    icon: 'calendar-outline',
    selectedIcon: 'calendar',
  },
  {
    routeName: 'notes',
    label: 'Notes',
    icon: 'document-text-outline',
    selectedIcon: 'document-text',
  },
  { routeName: 'study', label: 'Study', icon: 'timer-outline', selectedIcon: 'timer' },
];
