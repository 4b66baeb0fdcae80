import type { ReactNode } from 'react';

import { Screen } from '@/components/layout/Screen';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { StackHeader } from '@/components/navigation/StackHeader';
import type { SheetOption } from '@/components/overlay/OptionSheet';
import { ListCard } from '@/components/ui/ListCard';
import type { AppearancePreference } from '@/domain/preferences';
import type { TimeFormat } from '@/lib/clockTime';
import { formatDuration } from '@/lib/duration';
import { AboutSection } from '@/modules/settings/components/AboutSection';
import { ChoiceSettingRow } from '@/modules/settings/components/ChoiceSettingRow';
import { DeleteAllDataCard } from '@/modules/settings/components/DeleteAllDataCard';
import { SettingRow } from '@/modules/settings/components/SettingRow';
import { WeeklyTargetDialog } from '@/modules/study/components/WeeklyTargetDialog';
import { useWeeklyTargetMinutes } from '@/store/selectorHooks';
import { useActions, useStoreState } from '@/store/StoreContext';

const APPEARANCE_OPTIONS: SheetOption<AppearancePreference>[] = [
  { value: 'system', title: 'System', icon: 'phone-portrait' },
  { value: 'light', title: 'Light', icon: 'sunny' },
  { value: 'dark', title: 'Dark', icon: 'moon' },
];

const TIME_FORMAT_OPTIONS: SheetOption<TimeFormat>[] = [
  { value: '24h', title: '24-hour', subtitle: '14:30', icon: 'time' },
  { value: '12h', title: '12-hour', subtitle: '2:30 PM', icon: 'time-outline' },
];

export function SettingsScreen(): ReactNode {
  const targetMinutes = useWeeklyTargetMinutes();
  const preferences = useStoreState((state) => state.preferences);
  const { updatePreferences } = useActions();
  return (
    <Screen>
      <StackHeader title="Settings" />
      <ScreenScrollView>
        <ListCard>
          <SettingRow
            icon="flag"
            title="Weekly target"
            valueText={targetMinutes === 0 ? 'Not set' : formatDuration(targetMinutes)}
            renderEditor={(closeEditor) => <WeeklyTargetDialog onClose={closeEditor} />}
          />
          <ChoiceSettingRow
            icon="moon"
            title="Appearance"
            options={APPEARANCE_OPTIONS}
            value={preferences.appearance}
            onChange={(appearance) => updatePreferences({ appearance })}
          />
          <ChoiceSettingRow
            icon="time"
            title="Time format"
            options={TIME_FORMAT_OPTIONS}
            value={preferences.timeFormat}
            onChange={(timeFormat) => updatePreferences({ timeFormat })}
          />
        </ListCard>
        <AboutSection />
        <DeleteAllDataCard />
      </ScreenScrollView>
    </Screen>
  );
}
