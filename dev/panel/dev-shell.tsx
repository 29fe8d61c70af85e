import { useReducer, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { App } from '@/app/app';
import type { FakeBilling } from '@/dev/fakeBilling';
import { HAS_CLASSIFIER } from '@/dev/model-assets';
import { createBillingControls, type Control } from '@/dev/panel/controls';
import { createDataControl } from '@/dev/panel/data-control';
import { DevPanel } from '@/dev/panel/dev-panel';
import type { Services } from '@/services/types';

const MISSING_CLASSIFIER_WARNING =
  'The classifier is missing, so Kiko names no objects; Colors, Numbers and Body still work. Run "npm run download:classifier".';

type Props = { services: Services & { billing: FakeBilling }; extraControls?: Control[] };

/** The app with the dev panel on top of it. */
export function DevShell({ services, extraControls = [] }: Props): ReactElement {
  const [launchCount, relaunchApp] = useReducer((count: number) => count + 1, 0);
  const controls = [
    ...extraControls,
    ...createBillingControls(services.billing),
    createDataControl(services.keyValueStore, relaunchApp),
    { title: 'App', choices: [{ label: 'relaunch', select: relaunchApp }] },
  ];

  return (
    <View style={styles.shell}>
      <App key={launchCount} services={services} />
      <DevPanel controls={controls} warning={HAS_CLASSIFIER ? null : MISSING_CLASSIFIER_WARNING} />
    </View>
  );
}

const styles = StyleSheet.create({ shell: { flex: 1 } });
