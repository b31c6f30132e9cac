import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { Button, Row, SectionHeader, SwitchRow, useShowError } from '@/shared/components';

import { useDevApi, useDevQuery } from './panel-hooks';

const STEPS = [
  { label: '+1 h', hours: 1 },
  { label: '+1 day', hours: 24 },
  { label: '+7 days', hours: 7 * 24 },
];

export function ClockSection() {
  const devApi = useDevApi();
  const queryClient = useQueryClient();
  const showError = useShowError();
  const [keepTesting, setKeepTesting] = useState(true);
  const serverTime = useDevQuery('clock', async () => (await devApi.getNow()).toLocaleString());
  const advance = useMutation({
    mutationFn: (hours: number) => devApi.advanceClock({ hours, keepTesting }),
    onSuccess: () => queryClient.invalidateQueries(),
    onError: showError,
  });

  return (
    <>
      <SectionHeader title="Server clock" description={serverTime.data} />
      <Row gap="sm">
        {STEPS.map(({ label, hours }) => (
          <Button
            key={label}
            fill
            variant="secondary"
            label={label}
            disabled={advance.isPending}
            loading={advance.isPending && advance.variables === hours}
            onPress={() => advance.mutate(hours)}
          />
        ))}
      </Row>
      <SwitchRow
        label="Seeded members keep testing"
        value={keepTesting}
        onChange={setKeepTesting}
      />
    </>
  );
}
