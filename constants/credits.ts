export type Credit = { work: string; author: string; license: string };

/** Names and licence identifiers, which are the same in every language. */
export const CREDITS = {
  models: [
    { work: 'EfficientNet-Lite2', author: 'Google', license: 'Apache-2.0' },
    { work: 'MediaPipe Objectron, Face Detection, Hands', author: 'Google', license: 'Apache-2.0' },
  ],
  words: [
    {
      work: 'Wordbank',
      author: 'Frank, Braginsky, Yurovsky & Marchman (2017)',
      license: 'CC BY 4.0',
    },
  ],
  voices: [
    { work: 'RHVoice SLT', author: 'Olga Yakovleva', license: 'LGPL-2.1+' },
    {
      work: 'RHVoice Letícia-F123',
      author: 'Olga Yakovleva, Fernando H. F. Botelho',
      license: 'CC BY-SA 4.0',
    },
    { work: 'SVOX Pico', author: 'SVOX AG', license: 'Apache-2.0' },
    { work: 'eSpeak NG', author: 'Jonathan Duddington, Reece H. Dunn et al.', license: 'GPL-3.0+' },
  ],
  pictures: [
    { work: 'Fluent Emoji', author: 'Microsoft Corporation', license: 'MIT' },
    { work: 'Noto Emoji', author: 'Google', license: 'Apache-2.0' },
    { work: 'circle-flags', author: 'HatScripts', license: 'MIT' },
    { work: 'Ionicons', author: 'Ionic', license: 'MIT' },
  ],
  fonts: [
    { work: 'Fredoka', author: 'The Fredoka Project Authors', license: 'SIL OFL 1.1' },
    { work: 'Jua', author: 'The Jua Project Authors', license: 'SIL OFL 1.1' },
  ],
} satisfies Record<string, Credit[]>;
