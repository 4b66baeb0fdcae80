import type { ReactNode } from 'react';

import { Screen } from '@/components/layout/Screen';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { Button } from '@/components/ui/Button';
import { EmptyState, type EmptyStateProps } from '@/components/ui/EmptyState';
import { AppearanceProvider } from '@/theme/AppearanceProvider';

type FailureCause = 'newer_version' | 'storage_unavailable' | 'render_error';

type FailureScreenProps = { cause: FailureCause; onRetry: () => void };

const EXPLANATIONS: Record<FailureCause, EmptyStateProps> = {
  newer_version: {
    icon: 'arrow-up-circle',
    title: 'Update Syllamint',
    message:
      'Your data was saved by a newer version. Update the app to open it. Nothing has been changed.',
  },
  storage_unavailable: {
    icon: 'file-tray',
    title: 'Could not open your data',
    message: 'Check that your phone has free space, then try again. Nothing has been deleted.',
  },
  render_error: {
    icon: 'alert-circle',
    title: 'Something went wrong',
    message: 'This screen could not be shown. Everything you saved is still on your phone.',
  },
};

/** Renders without the store, and so follows the system's appearance. */
export function FailureScreen({ cause, onRetry }: FailureScreenProps): ReactNode {
  return (
    <AppearanceProvider appearance="system">
      <Screen>
        <ScreenScrollView>
          <EmptyState {...EXPLANATIONS[cause]}>
            {cause !== 'newer_version' && <Button label="Try again" onPress={onRetry} />}
          </EmptyState>
        </ScreenScrollView>
      </Screen>
    </AppearanceProvider>
  );
}
