import { PALETTES } from '../../ui/theme';

const TONES = ['accent', 'profit', 'loss', 'attention', 'secondary'];

const PAIRS = [
  ...['text', 'secondary', 'link', 'profit', 'loss', 'attention'].flatMap(
    ink => [
      [ink, 'background'],
      [ink, 'card'],
    ],
  ),
  ...TONES.map(tone => [tone, `${tone}Tint`]),
  ['profit', 'attentionTint'],
  ['loss', 'attentionTint'],
  ['link', 'attentionTint'],
  ['link', 'secondaryTint'],
  ['text', 'muted'],
  ['onPrimary', 'danger'],
  ['onPrimarySoft', 'primary'],
  ['onWhite', 'onPrimary'],
  ['onToast', 'toast'],
  ['toastLink', 'toast'],
];

function luminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map(pair => {
    const level = parseInt(pair, 16) / 255;
    return level <= 0.04045 ? level / 12.92 : ((level + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

test.each(Object.entries(PALETTES))(
  'all %s text has a contrast of 4.5',
  (_scheme, palette) => {
    const weak = PAIRS.filter(pair => {
      const levels = pair.map(colour => luminance(palette[colour]) + 0.05);
      return Math.max(...levels) / Math.min(...levels) < 4.5;
    });
    expect(weak).toEqual([]);
  },
);
