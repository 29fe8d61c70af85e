import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { doNothing } from 'remeda';

import { HomeHub } from '@/components/home/home-hub';
import { useActiveProfile } from '@/contexts/database-context';
import { useRecognizer } from '@/contexts/recognizer-context';
import { useLapseNotice } from '@/hooks/use-lapse-notice';

export function HomeScreen(): ReactElement | null {
  const profile = useActiveProfile();
  const recognizer = useRecognizer();
  useLapseNotice();

  useFocusEffect(
    useCallback(() => {
      // Adventure loads the models again after a failure, and shows its own retry state.
      recognizer.loadModels().catch(doNothing());
    }, [recognizer]),
  );

  // The key greets each new player.
  return profile && <HomeHub key={profile.id} profile={profile} />;
}
