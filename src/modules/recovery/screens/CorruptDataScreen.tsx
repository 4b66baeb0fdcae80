import { useState, type ReactNode } from 'react';

import { Screen } from '@/components/layout/Screen';
import { ScreenFooter } from '@/components/layout/ScreenFooter';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { ResetOutcomeList } from '@/modules/recovery/components/ResetOutcomeList';
import { describeReset } from '@/modules/recovery/model/describeReset';
import type { StorageReport } from '@/storage/inspectStorage';
import { SAVE_FAILURE_MESSAGE } from '@/store/createActionContext';

type CorruptDataScreenProps = {
  report: StorageReport;
  /** Returns false if a write fails. */
  resetData: () => boolean;
  onReset: () => void;
};

export function CorruptDataScreen({
  report,
  resetData,
  onReset,
}: CorruptDataScreenProps): ReactNode {
  const [hasResetFailed, setHasResetFailed] = useState(false);
  const { removedItems, keptItems } = describeReset(report);

  function handleReset(): void {
    if (resetData()) {
      onReset();
    } else {
      setHasResetFailed(true);
    }
  }

  return (
    <Screen>
      <ScreenScrollView>
        <EmptyState
          icon="construct"

          title="Some data could not be read"
          message="Resetting removes only the damaged part, and keeps a backup of it on this phone."
        />
        <ResetOutcomeList
          title="What goes"
          icon="close-circle"
          tone="danger"
          items={removedItems}
        />
        <ResetOutcomeList
          title="What stays"
          icon="checkmark-circle"
          tone="primary"
          items={keptItems}
        />
      </ScreenScrollView>
      <ScreenFooter>
        {hasResetFailed && (
          <Notice title={SAVE_FAILURE_MESSAGE} message="Nothing was lost. Try again afterwards." />
        )}
        <Button label="Reset data" onPress={handleReset} />
      </ScreenFooter>
    </Screen>
  );
}
