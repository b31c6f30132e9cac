import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useServices } from '@/shared/services';

import { createDevApi, type DevApi } from '../dev-api';
import type { PhoneState } from '../fakes';

export function useDevApi(): DevApi {
  const { apiUrl } = useServices();
  return useMemo(() => createDevApi(apiUrl), [apiUrl]);
}

/** Fetches each time the panel opens. */
export function useDevQuery<Data>(name: string, queryFn: () => Promise<Data>) {
  return useQuery({ queryKey: ['dev', name], queryFn, gcTime: 0, staleTime: 0 });
}

export function usePhone(): [PhoneState, (changes: Partial<PhoneState>) => void] {
  const { phone } = globalThis.dozenDev;
  return [useStore(phone), phone.setState];
}
