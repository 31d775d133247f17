import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useRef, type ReactElement } from 'react';

import { FailureSnackbar } from '@/components/study/FailureSnackbar';
import { useRefreshControl } from '@/components/study/useRefreshControl';
import { CollapsedTitleBar } from '@/components/ui/LargeTitle';
import { useBottomInset } from '@/components/ui/useBottomInset';
import { useScrollThreshold } from '@/components/ui/useScrollThreshold';
import { useRefresh } from '@/hooks/useRefresh';
import { useTheme } from '@/lib/theme';

interface StudyListProps<Item> extends FlashListProps<Item> {
  /** Pinned to the top once the list's header has scrolled away. */
  collapsedTitle?: string;
}

/** A Screen's virtualized content, with the screen padding and pull to refresh. */
export function StudyList<Item>({
  collapsedTitle,
  ...listProps
}: StudyListProps<Item>): ReactElement {
  const { tw } = useTheme();
  const bottomInset = useBottomInset();
  const { isPastThreshold, onScroll } = useScrollThreshold();
  const refresh = useRefresh();
  const refreshControl = useRefreshControl(refresh);
  const list = useRef<FlashListRef<Item>>(null);
  useScrollToTop(list);
  return (
    <>
      <FlashList
        ref={list}
        contentContainerStyle={tw.style('px-5', { paddingBottom: bottomInset })}
        // Keeping a row in position would scroll the header whenever its height changes.
        maintainVisibleContentPosition={{ disabled: true }}
        onScroll={onScroll}
        refreshControl={refreshControl}
        {...listProps}
      />
      {collapsedTitle && <CollapsedTitleBar title={collapsedTitle} isVisible={isPastThreshold} />}
      <FailureSnackbar request={refresh} />
    </>
  );
}
