import { useReducer, useState, type ReactElement } from 'react';
import { Pressable, ScrollView, StyleSheet, Text, View } from 'react-native';

import { THEME } from '@/constants/theme';
import type { Choice, Control } from '@/dev/panel/controls';

type Props = {
  controls: Control[];
  /** The panel starts open when there is one. */
  warning: string | null;
};

export function DevPanel({ controls, warning }: Props): ReactElement {
  const [isOpen, setIsOpen] = useState(warning !== null);
  const [error, setError] = useState<string | null>(null);
  // The switches live in the stand-ins, outside React's state.
  const [, forceRender] = useReducer((count: number) => count + 1, 0);

  async function selectChoice(choice: Choice): Promise<void> {
    try {
      await choice.select();
      setError(null);
    } catch (cause) {
      setError(String(cause));
    }
    forceRender();
  }

  return (
    <View style={styles.drawer}>
      <Pressable
        role="button"
        aria-label="Dev panel"
        style={styles.tab}
        onPress={() => setIsOpen(!isOpen)}
      >
        <Text style={styles.text}>{isOpen ? '›' : 'D\nE\nV'}</Text>
      </Pressable>
      {isOpen && (
        <ScrollView style={styles.panel} contentContainerStyle={styles.content}>
          {[warning, error].filter(Boolean).map((message) => (
            <Text key={message} style={styles.warning}>
              {message}
            </Text>
          ))}
          {controls.map(({ title, choices }) => (
            <View key={title} style={styles.row}>
              <Text style={[styles.text, styles.title]}>{title}</Text>
              {choices.map((choice) => (
                <Pressable
                  key={choice.label}
                  role="button"
                  aria-label={`${title}: ${choice.label}`}
                  style={[styles.choice, choice.isSelected?.() && styles.selectedChoice]}
                  onPress={() => selectChoice(choice)}
                >
                  <Text style={styles.text}>{choice.label}</Text>
                </Pressable>
              ))}
            </View>
          ))}
        </ScrollView>
      )}
    </View>
  );
}

const { color, space, tone } = THEME;

const styles = StyleSheet.create({
  drawer: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    flexDirection: 'row',
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  tab: {
    paddingVertical: space.md,
    paddingHorizontal: space.xs,
    borderTopLeftRadius: space.sm,
    borderBottomLeftRadius: space.sm,
    backgroundColor: color.ink,
  },
  panel: { width: 280, height: '100%', backgroundColor: color.ink },
  content: { gap: space.md, paddingHorizontal: space.md, paddingVertical: 56 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  title: { width: '100%', fontWeight: '700' },
  text: { color: color.white, fontSize: 12 },
  warning: { color: tone.primary.face, fontSize: 13 },
  choice: { padding: space.sm, borderRadius: space.sm, backgroundColor: color.mutedText },
  selectedChoice: { backgroundColor: tone.success.edge },
});
