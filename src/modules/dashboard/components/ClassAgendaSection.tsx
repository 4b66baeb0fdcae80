import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';

import { ROUTES } from '@/components/navigation/routes';
import { Column } from '@/components/ui/Column';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { TextButton } from '@/components/ui/TextButton';
import { getWeekday, type CalendarDate } from '@/lib/calendarDate';
import { AgendaClassRow } from '@/modules/dashboard/components/AgendaClassRow';
import { createClassAgenda, type AgendaClass } from '@/modules/dashboard/model/classAgenda';
import { useScheduledClasses } from '@/modules/timetable/hooks/useScheduledClasses';
import { useCurrentTime } from '@/services/clock';

export const ClassAgendaSection = memo(function ClassAgendaSection({
  today,
}: {
  today: CalendarDate;
}): ReactNode {
  const classes = useScheduledClasses();
  const currentTime = useCurrentTime();
  const { todayClasses, nextClassDay } = createClassAgenda(classes, getWeekday(today), currentTime);

  function renderClass(agendaClass: AgendaClass): ReactNode {
    return <AgendaClassRow key={agendaClass.slot.id} {...agendaClass} today={today} />;
  }

  return (
    <>
      <Column>
        <SectionHeader title="Today's classes">
          <TextButton
            label="Timetable"
            accessibleName="Open timetable"
            onPress={() => router.navigate(ROUTES.timetable)}
          />
        </SectionHeader>
        {todayClasses.length === 0 && (
          <ListCard>
            <ListRow
              icon="cafe"
              tone="muted"
              title="No classes today"
              subtitle={nextClassDay ? undefined : 'Add your weekly classes in Timetable'}
            />
          </ListCard>
        )}
        <Column gap="md">{todayClasses.map(renderClass)}</Column>
      </Column>
      {nextClassDay && (
        <Column>
          <SectionHeader title={nextClassDay.title} />
          <Column gap="md">{nextClassDay.classes.map(renderClass)}</Column>
        </Column>
      )}
    </>
  );
});
