import { useColors } from '@/src/styles/theme';
import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

/** The spinner follows the user's pull only, never a background poll. */
export function useRefreshControl(
    onRefresh: (() => Promise<unknown>) | undefined,
): ReactElement<RefreshControlProps> | undefined {
    const colors = useColors();
    const [isRefreshing, setIsRefreshing] = useState(false);
    if (!onRefresh) {
        return undefined;
    }

    return (
        <RefreshControl
            refreshing={isRefreshing}
            tintColor={colors.primary}
            colors={[colors.primary]}
            progressBackgroundColor={colors.surface}
            onRefresh={async () => {
                setIsRefreshing(true);
                await onRefresh().finally(() => setIsRefreshing(false));
            }}
        />
    );
}
