import type { Language } from '@/content/enums';
import { getLine, type LineId } from '@/content/lines';

const CASES: [language: Language, rule: string, id: LineId, expectedText: string][] = [
  ['en', '"an" before a vowel', 'word.apple.name', "That's an apple!"],
  ['en', 'plural-only noun', 'word.pants.prompt.firstWords', 'Pants! Where are the pants?'],
  ['en', 'mass noun', 'word.milk.name', "That's milk!"],
  ['en', 'plural in -es', 'count.box.2.total', 'Two boxes!'],
  ['es', 'feminine "one"', 'count.cup.1.prompt', '¡Busca una taza!'],
  ['es', 'masculine noun in -a', 'word.pajamas.name', '¡Es un pijama!'],
  ['es', '"el" before stressed a', 'word.water.again', '¡Otra vez el agua!'],
  ['fr', 'elision', 'word.scarf.prompt.firstWords', "Une écharpe\u00a0! Où est l'écharpe\u00a0?"],
  ['fr', '"ton" before a feminine vowel', 'word.ear.name', 'Touche ton oreille\u00a0!'],
  ['fr', 'partitive article', 'word.water.name', "C'est de l'eau\u00a0!"],
  ['fr', 'feminine possessive', 'word.toyCar.prompt.phrases', 'On cherche ta petite voiture.'],
  ['pt', 'color is not used as a noun', 'word.black.phrase', 'Isso é preto!'],
  ['pt', 'masculine "two"', 'count.cup.2.total', 'Dois copos!'],
  ['pt', 'feminine "two"', 'count.chair.2.total', 'Duas cadeiras!'],
  ['pt', 'contraction of "em"', 'word.mouth.name', 'Toque na sua boca!'],
  [
    'it',
    '"uno" and "lo" before z',
    'word.backpack.prompt.firstWords',
    "Uno zaino! Dov'è lo zaino?",
  ],
  ['it', 'feminine elision', 'word.orangeFruit.name', "È un'arancia!"],
  ['it', '"gli" before a vowel', 'word.glasses.name', 'Sono gli occhiali!'],
  ['de', 'nominative', 'word.ball.prompt.firstWords', 'Ein Ball! Wo ist der Ball?'],
  ['de', 'accusative', 'word.ball.prompt.phrases', 'Wir suchen einen Ball.'],
  ['de', 'accusative of "one"', 'count.shoe.1.prompt', 'Such einen Schuh!'],
  ['nl', '"het" noun', 'word.book.prompt.firstWords', 'Een boek! Waar is het boek?'],
  ['nl', 'diminutive takes "het"', 'word.cookie.again', 'Weer het koekje!'],
  ['nl', 'capital IJ', 'word.iceCream.word', 'IJsje!'],
  ['ko', 'copula after a consonant', 'word.cup.name', '컵이야!'],
  ['ko', 'copula after a vowel', 'word.chair.name', '의자야!'],
  ['ko', 'exclamatory ending after a consonant', 'word.cup.again', '또 컵이네!'],
  ['ko', 'exclamatory ending after a vowel', 'word.chair.again', '또 의자네!'],
  ['ko', 'native numeral with counter', 'count.book.2.total', '책 두 권!'],
  ['ko', 'verb for footwear', 'word.sock.phrase', '양말을 신어!'],
  ['ko', 'verb for headwear', 'word.hat.phrase', '모자를 써!'],
  ['ko', 'letter name', 'letter.ㄱ.prompt', '기역! 이 글자로 시작하는 걸 찾아봐!'],
];

test.each(CASES)('%s: %s', (language, _rule, id, expectedText) => {
  expect(getLine(language, id).text).toBe(expectedText);
});
