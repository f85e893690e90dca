import { useStore } from 'zustand';
import { useApp } from '@/contexts/AppContext';

export function useOnline(): boolean {
  return useStore(useApp().connection.store, ({ isOnline }) => isOnline);
}
