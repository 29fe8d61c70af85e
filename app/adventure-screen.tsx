import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { RootScreenProps } from '@/app/routes';
import { RoundView } from '@/components/adventure/round-view';
import { Kiko } from '@/components/character/kiko';
import { Landscape } from '@/components/ui/landscape';
import { useForeground } from '@/hooks/round/use-foreground';
import { useNewRound } from '@/hooks/round/use-new-round';

export function AdventureScreen(props: RootScreenProps<'Adventure'>): ReactElement {
  const round = useNewRound(props.route.params);
  // Subscribed here, because the app can leave the foreground while the round is loading.
  const foregroundStatus = useForeground();
  if (round) return <RoundView {...props} round={round} foregroundStatus={foregroundStatus} />;

  return (
    <Landscape horizon="42%" testID="adventure-loading">
      <Kiko pose="think" size={200} style={styles.kiko} />
    </Landscape>
  );
}

const styles = StyleSheet.create({
  kiko: { margin: 'auto' },
});
