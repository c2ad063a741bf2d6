import {colorsByMode, toneColors} from '../../src/theme/tokens';

/** WCAG 2 relative luminance. */
function calculateLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map(hexByte => {
    const channel = parseInt(hexByte, 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrastRatio(hexColors) {
  const luminances = hexColors.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const colorPairs = [
  ...Object.values(toneColors).flatMap(({foreground, background}) =>
    [foreground, 'text', 'secondaryText'].flatMap(textColor =>
      [background, 'page', 'card', 'dialog'].map(surface => [
        textColor,
        surface,
      ]),
    ),
  ),
  ['onPrimary', 'primaryFill'],
  ['onPrimary', 'errorFill'],
  ['onOfflineBanner', 'offlineBanner'],
  ['onToast', 'toast'],
];

test.each(['light', 'dark'])(
  'every text colour has a contrast ratio of at least 4.5 in %s mode',
  mode => {
    const failingPairs = colorPairs.filter(
      pair =>
        calculateContrastRatio(pair.map(name => colorsByMode[mode][name])) <
        4.5,
    );
    expect(failingPairs).toEqual([]);
  },
);
