import { queryOptions } from '@tanstack/react-query';

import { getConfig, getMe } from '@/shared/api';

export const meQuery = queryOptions({ queryKey: ['me'], queryFn: () => getMe() });

export const serverConfigQuery = queryOptions({ queryKey: ['config'], queryFn: () => getConfig() });
