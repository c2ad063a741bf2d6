import {createContext} from 'react';
import type {PlatformAdapters} from '../platform/types';
import {useRequiredContext} from './useRequiredContext';

const PlatformContext = createContext<PlatformAdapters | null>(null);

export const PlatformProvider = PlatformContext.Provider;

export function usePlatform(): PlatformAdapters {
  return useRequiredContext(PlatformContext, 'PlatformProvider');
}
