import {
  Button,
  SectionHeader,
  showSnackbar,
  SwitchRow,
  Text,
  useShowError,
} from '@/shared/components';

import { PICK_OUTCOMES, PURCHASE_OUTCOMES } from '../fakes';
import { ChoiceChips } from './choice-chips';
import { useDevApi, usePhone } from './panel-hooks';

async function runBackgroundTask() {
  const hasSucceeded = await globalThis.dozenDev.runBackgroundTask();
  showSnackbar(hasSucceeded ? 'The background task ran.' : 'A background step failed.');
}

export function PhoneSection() {
  const [phone, setPhone] = usePhone();
  const devApi = useDevApi();
  const showError = useShowError();
  const lastActions = [
    ['Opened link', phone.openedUrls.at(-1)],
    ['Launched app', phone.launchedPackageIds.at(-1)],
    ['Shared', phone.sharedMessages.at(-1)],
    ['Clipboard', phone.clipboardText],
  ].filter(([, value]) => value);

  return (
    <>
      <SectionHeader title="Phone" />
      <SwitchRow
        label="Offline"
        value={phone.isOffline}
        onChange={(isOffline) => setPhone({ isOffline })}
      />
      <ChoiceChips
        label="The store's next result"
        choices={PURCHASE_OUTCOMES}
        value={phone.purchaseOutcome}
        onChange={(purchaseOutcome) => setPhone({ purchaseOutcome })}
      />
      <Button
        variant="secondary"
        label="Complete pending purchases"
        onPress={() => devApi.completePurchases().catch(showError)}
      />
      <ChoiceChips
        label="The photo picker's next result"
        choices={PICK_OUTCOMES}
        value={phone.pickOutcome}
        onChange={(pickOutcome) => setPhone({ pickOutcome })}
      />
      <ChoiceChips
        label="Notification permission"
        choices={['undetermined', 'granted', 'denied'] as const}
        value={phone.notificationPermission}
        onChange={(notificationPermission) => setPhone({ notificationPermission })}
      />
      <Button variant="secondary" label="Run the background task" onPress={runBackgroundTask} />
      {lastActions.map(([label, value]) => (
        <Text key={label} selectable variant="caption" color="textSecondary">
          {label}: {value}
        </Text>
      ))}
    </>
  );
}
