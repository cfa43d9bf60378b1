import { useLayoutEffect, useRef, type RefObject } from 'react';
import type { FlatList } from 'react-native';

import { useReducedMotion } from '@/hooks/useReducedMotion';

type Heights = Record<'viewport' | 'content' | 'latestRow', number>;

export interface FollowLatest {
  setHeight(name: keyof Heights, height: number): void;
  /** False while the user reads earlier messages. */
  isFollowing(): boolean;
  setIsFollowing(isFollowing: boolean): void;
}

/**
 * Keeps the latest row of the list in view, also when the keyboard resizes the list. A row that is
 * taller than the viewport shows its start, which holds the answer or the urgent instruction.
 */
export function useFollowLatest<Item>(
  listRef: RefObject<FlatList<Item> | null>,
  latestId: string | undefined,
): FollowLatest {
  const isReducedMotion = useReducedMotion();
  const heightsRef = useRef<Heights>({ viewport: 0, content: 0, latestRow: 0 });
  const isFollowingRef = useRef(true);
  const initialIdRef = useRef(latestId);

  useLayoutEffect(() => {
    isFollowingRef.current = true;
  }, [latestId]);

  return {
    setHeight(name, height) {
      heightsRef.current[name] = height;
      if (!isFollowingRef.current) return;
      const { viewport, content, latestRow } = heightsRef.current;
      listRef.current?.scrollToOffset({
        offset: Math.max(0, content - Math.max(viewport, latestRow)),
        animated: !isReducedMotion && latestId !== initialIdRef.current,
      });
    },
    isFollowing: () => isFollowingRef.current,
    setIsFollowing(isFollowing) {
      isFollowingRef.current = isFollowing;
    },
  };
}
