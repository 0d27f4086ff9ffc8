import { PRODUCT_NAME } from '@emw/core/brand';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { Platform } from 'react-native';

/** Names the browser's tab and history entry after the screen in front. */
export function useDocumentTitle(title: string): void {
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS === 'web') document.title = `${title} · ${PRODUCT_NAME}`;
    }, [title]),
  );
}
