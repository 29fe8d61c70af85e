import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RoundColumn } from '@/components/adventure/round-column';
import {
  MAX_PANEL_WIDTH_DP,
  useAdventureLayout,
} from '@/components/adventure/use-adventure-layout';
import { Kiko, type KikoPose } from '@/components/character/kiko';
import { Landscape } from '@/components/ui/landscape';
import { PopIn } from '@/components/ui/pop-in';
import { RaisedSurface } from '@/components/ui/raised-surface';
import { THEME } from '@/constants/theme';

type Props = {
  pose: KikoPose;
  isSpeaking: boolean;
  /** The button at the bottom of the screen. */
  action: ReactNode;
  testID: string;
  children: ReactNode;
};

/** Kiko standing on a card, in place of the camera. */
export function PictureCard({ pose, isSpeaking, action, testID, children }: Props): ReactElement {
  const { isCompact, scale, gap } = useAdventureLayout();

  return (
    <Landscape horizon="42%">
      <RoundColumn testID={testID}>
        <View style={styles.stage}>
          <Kiko
            pose={pose}
            size={isCompact ? 116 : 200 * scale}
            isSpeaking={isSpeaking}
            style={styles.kiko}
          />
          <PopIn style={[styles.bounded, { maxWidth: MAX_PANEL_WIDTH_DP * scale }]}>
            <RaisedSurface
              radius={THEME.radius.action}
              contentStyle={{ gap: gap * 0.75, padding: gap + 6 }}
            >
              {children}
            </RaisedSurface>
          </PopIn>
        </View>
        <View style={styles.bounded}>{action}</View>
      </RoundColumn>
    </Landscape>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  kiko: { marginBottom: -THEME.space.md, zIndex: 1 },
  bounded: { width: '100%', maxWidth: MAX_PANEL_WIDTH_DP, alignSelf: 'center' },
});
